import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';
import { isIos, joinNetwork, NETWORKS, runPolls, setAppState } from './support/device';
import { blockRequests, DESKTOP, requests, startDesktop } from './support/lan';
import {
  CANT_REACH,
  enterAddress,
  findButton,
  findHeading,
  launch,
  launchConnected,
  openController,
  openTab,
  pullToRefresh,
  see,
  stopSeeing,
  tap,
} from './support/steps';
import { SHED, storeProfiles } from './support/storage';

const OFFLINE = /You're offline/;
const DENIED = /isn't allowed to use the local network/;
const OVER_MOBILE_DATA = /Android is using mobile data/;
/** iOS words a denied local network as it words having no network at all. */
const SAYS_OFFLINE = 'The Internet connection appears to be offline.';
const NO_ROUTE = isIos ? SAYS_OFFLINE : 'Failed to connect to /127.0.5.4:49913';

async function launchBlocked(reason) {
  await startDesktop();
  await storeProfiles(SHED);
  blockRequests(reason);
  launch();
}

function loseNetwork() {
  blockRequests(NO_ROUTE);
  joinNetwork(NETWORKS.none);
}

// NetInfo's own script runs here. Only on iOS does it ping, from the first state that it reads.
test('nothing but the desktop is asked, so NetInfo sends no ping', async () => {
  await launchConnected();
  expect(NativeModules.RNCNetInfo.getCurrentState).toHaveBeenCalled();
  joinNetwork(NETWORKS.wifiWithoutInternet);
  await openController('Garage');
  expect(new Set(requests.map((url) => new URL(url).host))).toEqual(new Set(['127.0.5.4:49913']));
});

describe('a desktop that stops answering', () => {
  test('is reported on a pull, with a link to Settings, and what was read stays (check 4)', async () => {
    const desktop = await launchConnected();
    await desktop.stop();
    pullToRefresh();
    await see(CANT_REACH);
    await see(/Last read/);
    await findButton('Front Yard');
    await tap('Open Settings');
    expect(await findHeading('Settings')).toBeVisible();
  });

  test('is found again by the app itself', async () => {
    await launchBlocked('Could not connect to the server.');
    await see(CANT_REACH);
    blockRequests(null);
    runPolls();
    await findButton('Front Yard');
    await stopSeeing(CANT_REACH);
  });
});

test('an error reply shows its status and its text', async () => {
  const desktop = await launchConnected();
  desktop.faults.status = 500;
  pullToRefresh();
  await see(/500: The stand-in was set to answer 500\./);
});

describe('with no network', () => {
  test('every tab has the banner, and Retry reads the desktop again', async () => {
    await launchConnected();
    loseNetwork();
    for (const tab of ['Controllers', 'Models', 'Settings']) {
      await openTab(tab);
      await see(OFFLINE);
      await findButton('Retry');
    }
    expect(screen.queryByText(DENIED)).toBeNull();
    blockRequests(null);
    await tap('Retry');
    await stopSeeing(OFFLINE);
  });

  test('the show is read as soon as Wi-Fi is back', async () => {
    joinNetwork(NETWORKS.none);
    await launchBlocked(NO_ROUTE);
    await see(OFFLINE);
    blockRequests(null);
    joinNetwork(NETWORKS.wifi);
    await findButton('Front Yard');
    await stopSeeing(OFFLINE);
  });
});

test.each([
  ['Wi-Fi without internet', NETWORKS.wifiWithoutInternet],
  ["the phone's own hotspot", NETWORKS.mobileData],
  ["the phone's own hotspot with no mobile signal", NETWORKS.none],
])('%s is a working network', async (_name, network) => {
  joinNetwork(network);
  await launchConnected();
  await openController('Garage');
  await findButton('Door Frame');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('the show is read again when the app comes back to the front', async () => {
  const desktop = await launchConnected();
  await openController('Garage');
  await findButton('Wreath');
  setAppState('background');
  desktop.desktop.rename('Wreath', 'Garland');
  setAppState('active');
  await see('Garland');
  await stopSeeing('Wreath');
});

if (isIos) {
  describe('the local network permission', () => {
    test('is explained when denied, with a button to the system settings', async () => {
      await launchBlocked(SAYS_OFFLINE);
      await see(DENIED);
      await tap('Open system settings');
      expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    });

    test('is explained on Connect too', async () => {
      blockRequests(SAYS_OFFLINE);
      launch();
      await enterAddress(DESKTOP);
      await tap('Test');
      await see(DENIED);
      expect(await findButton('Open system settings')).toBeVisible();
    });

    test('once allowed, undoes the first request that failed behind its prompt', async () => {
      await launchBlocked(SAYS_OFFLINE);
      await see(DENIED);
      setAppState('inactive');
      blockRequests(null);
      setAppState('active');
      await findButton('Front Yard');
      await stopSeeing(DENIED);
    });

    test('once allowed, repeats the Test that failed behind its prompt', async () => {
      await startDesktop();
      blockRequests(SAYS_OFFLINE);
      launch();
      await enterAddress(DESKTOP);
      await tap('Test');
      await see(DENIED);
      setAppState('inactive');
      blockRequests(null);
      setAppState('active');
      await see('Connected, desktop version 2026.15');
    });
  });
} else {
  test('traffic that goes over mobile data beside the Wi-Fi is explained', async () => {
    joinNetwork(NETWORKS.mobileDataBesideWifi);
    await launchBlocked(NO_ROUTE);
    await see(OVER_MOBILE_DATA);
    expect(screen.queryByText(OFFLINE)).toBeNull();
    blockRequests(null);
    joinNetwork(NETWORKS.wifiWithoutInternet);
    await findButton('Front Yard');
    await stopSeeing(OVER_MOBILE_DATA);
  });

  test('joining Wi-Fi without internet, of which NetInfo says nothing, is noticed', async () => {
    joinNetwork(NETWORKS.mobileData);
    await launchBlocked(NO_ROUTE);
    await see(OFFLINE);
    setAppState('background');
    joinNetwork(NETWORKS.mobileDataBesideWifi);
    setAppState('active');
    await see(OVER_MOBILE_DATA);
  });
}
