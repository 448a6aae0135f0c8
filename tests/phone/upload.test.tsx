import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { isKeptAwake } from './support/device';
import { holdRequests, requests } from './support/lan';
import {
  answer,
  button,
  findDialog,
  launchConnected,
  openController,
  see,
  stopSeeing,
  tap,
} from './support/steps';

async function askToUpload(result) {
  const desktop = await launchConnected({ faults: { upload: () => result } });
  await openController('Garage');
  await tap('Upload outputs');
  await (await findDialog()).findByText(/Garage at 127\.0\.1\.12/);
  return () => desktop.requests.filter((url) => url.startsWith('/uploadController'));
}

test("an upload disables its button, keeps the screen awake and toasts the desktop's words (check 11)", async () => {
  const uploads = await askToUpload('succeed');
  const release = holdRequests(/uploadController/);
  expect(isKeptAwake()).toBe(false);
  await answer('Upload');
  await see(/^Uploading/);
  expect(button('Upload outputs')).toBeDisabled();
  await waitFor(() => expect(isKeptAwake()).toBe(true));

  release();
  expect(await screen.findByTestId('toast')).toHaveTextContent(
    /Uploaded to controller '127\.0\.1\.12'/,
  );
  await waitFor(() => expect(button('Upload outputs')).toBeEnabled());
  await waitFor(() => expect(isKeptAwake()).toBe(false));
  expect(uploads()).toEqual(['/uploadController?ip=127.0.1.12']);
});

test('a failed upload has the phone try the controller itself', async () => {
  await askToUpload('fail');
  await answer('Upload');
  await see("Upload to controller '127.0.1.12' failed.");
  await see(/This phone can't reach 127\.0\.1\.12 either/);
  expect(requests).toContain('http://127.0.1.12/');
});

test('Cancel sends nothing', async () => {
  const uploads = await askToUpload('succeed');
  await answer('Cancel');
  await stopSeeing('Upload outputs?');
  await waitFor(() => expect(button('Upload outputs')).toBeEnabled());
  expect(uploads()).toEqual([]);
});
