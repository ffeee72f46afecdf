const INSTALLED_AT = Date.UTC(2013, 0, 1);

function formatGlobalSettings(teslaMateUrl, format) {
  const installedAt = format.formatTime(INSTALLED_AT);
  return {
    setting_id: 1,
    account_info: { inserted_at: installedAt, updated_at: installedAt },
    teslamate_units: format.units,
    teslamate_webgui: { preferred_range: 'rated', language: 'en' },
    teslamate_urls: {
      base_url: teslaMateUrl,
      grafana_url: 'http://teslamate.example:3000',
    },
  };
}

module.exports = { formatGlobalSettings };
