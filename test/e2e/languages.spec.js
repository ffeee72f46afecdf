const { getTile } = require('./support/dashboard');
const { expect, test } = require('./support/fixtures');

const NOW = Date.parse('2027-01-20T18:30:00+01:00');

const CASES = [
  {
    locale: 'de-DE',
    labels: {
      add: 'Server hinzufügen',
      name: 'Name',
      url: 'Server-URL',
      save: 'Speichern',
      today: 'Heute',
      statistics: 'Statistik',
    },
    expected: {
      distance: '12,0 km',
      totals: '1 Fahrt · 1,8 kWh',
      month: 'Januar 2027 bisher',
    },
  },
  {
    locale: 'fr-FR',
    labels: {
      add: 'Ajouter un serveur',
      name: 'Nom',
      url: 'URL du serveur',
      save: 'Enregistrer',
      today: 'Aujourd’hui',
      statistics: 'Stats',
    },
    expected: {
      distance: '12,0 km',
      totals: '1 trajet · 1,8 kWh',
      month: 'janvier 2027 à ce jour',
    },
  },
  {
    locale: 'es-ES',
    labels: {
      add: 'Añadir servidor',
      name: 'Nombre',
      url: 'URL del servidor',
      save: 'Guardar',
      today: 'Hoy',
      statistics: 'Estadísticas',
    },
    expected: {
      distance: '12,0 km',
      totals: '1 trayecto · 1,8 kWh',
      month: 'enero de 2027 hasta hoy',
    },
  },
  {
    locale: 'zh-CN',
    labels: {
      add: '添加服务器',
      name: '名称',
      url: '服务器地址',
      save: '保存',
      today: '今天',
      statistics: '统计',
    },
    expected: {
      distance: '12.0 km',
      totals: '1 次行程 · 1.8 kWh',
      month: '2027年1月至今',
    },
  },
];

for (const { locale, labels, expected } of CASES) {
  test.describe(`a ${locale} device`, () => {
    test.use({ locale });

    test('shows text, numbers and dates in its locale', async ({
      page,
      app,
      startLogger,
    }) => {
      await page.clock.install({ time: NOW });
      const logger = await startLogger({ driveCount: 0, now: NOW });
      logger.addDrive(1, { distanceKm: 12, energyKwh: 1.8 });
      await page.goto('/');
      await app.pressButton(labels.add);
      await app.getField(labels.name).fill('Garage');
      await app.getField(labels.url).fill(logger.url);
      await app.pressButton(labels.save);

      const todayTile = getTile(app, labels.today);
      await expect(todayTile).toContainText(expected.distance);
      await expect(todayTile).toContainText(expected.totals);
      await app.pressButton(labels.statistics);
      await expect(app.getText(expected.month)).toBeVisible();
    });
  });
}
