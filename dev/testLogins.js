// The secrets are distinctive so that a leak test can search for them.
const TEST_LOGINS = {
  basic: { username: 'owner', secret: 'basic-secret-7Qm2' },
  accessProxy: { clientId: 'joulebook.access', secret: 'proxy-secret-4Vx9' },
  bearer: { secret: 'bearer-secret-8Kd3' },
  header: { headerName: 'X-Api-Key', secret: 'header-secret-5Tz6' },
};

// The cost route requires a token of at least 32 characters.
const COST_WRITE_TOKEN = 'cost-write-secret-2Hn7-0123456789abcdef';

module.exports = { TEST_LOGINS, COST_WRITE_TOKEN };
