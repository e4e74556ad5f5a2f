import { readFile } from 'node:fs/promises';
import { encodeRideFile } from '@cycling/formats/rides/encodeRideFile';
import { createTestStreams, createVariedStreams } from '../support/rideStreams';
import { chooseFiles } from './chooseFiles';
import { expect, test } from './fixtures';

async function importAndOpenRide({ app, page }, ride) {
  const { name, content } = encodeRideFile({ title: 'Ride', utcOffsetMin: 60, ...ride }, 'fit');
  await app.press('Import rides');
  await chooseFiles({ app, page }, 'Choose files', { [name]: content });
  await app.press('Show history');
  await page.getByTestId('ride-row').filter({ visible: true }).last().click();
}

test('acceptance 02: a 60-minute file at a steady 200 W with FTP 200 gives TSS 100, all in Z4', async ({
  app,
  page,
}) => {
  await app.start({ rider: { ftpW: 200 } });
  await app.openTab('History');
  await expect(page.getByRole('heading', { name: 'No training yet' })).toBeVisible();
  await app.checkScreen('history-empty');
  const streams = createTestStreams([{ durationSec: 3600, powerW: 200 }]);
  await importAndOpenRide({ app, page }, { type: 'indoor', streams });

  await expect(app.getStat('TSS')).toHaveText('TSS100');
  const zoneRows = page.getByRole('table', { name: 'Time in power zones' }).getByRole('row');
  await expect(zoneRows.filter({ hasText: 'Z4' })).toHaveText('Z4Threshold100%1:00:00');
  await expect(zoneRows.filter({ hasText: '0%0:00' })).toHaveCount(6);
  await expect(page.getByRole('button', { name: /Zone comparisons/ })).toBeVisible();

  await app.press('Export ride');
  await expect(page.getByRole('button', { name: 'GPX' })).toBeDisabled();
  await expect(app.getText('this ride has no GPS positions')).toBeVisible();
  await app.checkScreen('ride-export');
});

test('acceptance 10: a finished ride exports as a valid GPX file with track points', async ({
  app,
  page,
}) => {
  await app.start();
  await importAndOpenRide({ app, page }, { type: 'outdoor', streams: createVariedStreams(1800) });

  const title = `<b>Col & "back"</b> 🚴`;
  await app.press('Edit ride');
  await app.fill('Title', title);
  await app.checkScreen('ride-edit');
  await app.press('Save');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  await app.press('Trim the start or end');
  await app.press('1 min earlier');
  await app.choose(/^Start/);
  await app.press('5 s later');
  await app.checkScreen('ride-trim');
  await app.press('Trim');
  await app.press('Remove');
  await expect(app.getStat('Moving time')).toHaveText('Moving time28:55');

  await app.press('Export ride');
  const [download] = await Promise.all([page.waitForEvent('download'), app.press('GPX')]);
  expect(download.suggestedFilename()).toMatch(/^2026-01-10-.*\.gpx$/);
  const gpx = await page.evaluate(
    (text) => {
      const xml = new DOMParser().parseFromString(text, 'application/xml');
      return {
        errorCount: xml.querySelectorAll('parsererror').length,
        namespace: xml.documentElement.namespaceURI,
        name: xml.querySelector('trk > name').textContent,
        pointCount: xml.querySelectorAll('trkseg > trkpt[lat][lon] > time').length,
      };
    },
    await readFile(await download.path(), 'utf8'),
  );
  expect(gpx).toEqual({
    errorCount: 0,
    namespace: 'http://www.topografix.com/GPX/1/1',
    name: title,
    pointCount: 1735,
  });
});

test('History pages and filters, and the chart cursor of a ride moves the marker on its map', async ({
  app,
  page,
}) => {
  await app.start({ isPaid: true });
  await app.runUseCase('loadDemoRider', { dayCount: 57 });
  await app.openTab('History');
  await expect(page.getByRole('heading', { name: 'Last week' })).toBeVisible();
  await app.checkScreen('history');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByRole('heading', { name: '20 Apr – 26 Apr' })).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });

  await app.choose('Outdoor');
  await page
    .getByRole('button', { name: /km · Load/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Outdoor ride' })).toBeVisible();
  const chart = page.getByRole('img', { name: 'Power, Heart rate' });
  const marker = page.locator('.route-marker');
  await chart.click({ position: { x: 100, y: 60 } });
  const firstPath = await marker.getAttribute('d');
  await chart.click({ position: { x: 200, y: 60 } });
  await expect(marker).not.toHaveAttribute('d', firstPath);
  await expect(page.getByTestId('chart-Speed, Altitude')).toContainText(/Speed [\d.]+ km\/h/);
  await expect(page.getByRole('columnheader', { name: '90 days' })).toBeVisible();
  await app.checkScreen('ride-detail');
  await page
    .getByRole('radiogroup', { name: 'Colour the route by' })
    .getByText('Heart rate')
    .click();
  await expect(page.getByTestId('route-legend')).toContainText('Z1Z2Z3Z4Z5');
});
