import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAssignment } from '../support/assignmentSteps.js';
import { findButton, getButton, pressButton, typeText } from '../support/controls.js';
import { openSavedForm, TITLE_LABEL } from '../support/formSteps.js';
import { findPhotoTile, renderObservationForm, takePhoto } from '../support/photoSteps.js';

const STORAGE_MESSAGE = 'Storage low; sync and free space.';
const LOW_FREE_BYTES = 199_000_000;

const findShutter = () => screen.findByRole('button', { name: 'Take photo', disabled: false });

async function switchAwayAndBack({ device }) {
  await act(async () => device.setForeground(false));
  await act(async () => device.setForeground(true));
}

async function renderDeniedCamera() {
  const app = await renderObservationForm();
  Object.assign(app.camera, { permissionStatus: 'undetermined', dialogAnswer: 'denied' });
  await pressButton('Add photo');
  await screen.findByText('Camera access is off');
  return app;
}

describe('permission', () => {
  test('acceptance check 8: a denial shows the explanation, and the form still works', async () => {
    const app = await renderDeniedCamera();
    expect(screen.getByText(/allow Floornote to use the camera/)).toBeOnTheScreen();
    expect(getButton('Open settings')).toBeOnTheScreen();

    await pressButton('Close camera');
    await typeText(TITLE_LABEL, 'Loose handrail');
    await pressButton('Save observation');

    await waitFor(() => {
      expect(app.office.listObservations()).toMatchObject([{ title: 'Loose handrail' }]);
    });
  });

  test('"Open settings" opens the system settings', async () => {
    const app = await renderDeniedCamera();

    await pressButton('Open settings');

    expect(app.device.openSettingsCount).toBe(1);
  });

  test('the camera starts on return from the settings with the permission granted', async () => {
    const app = await renderDeniedCamera();

    app.camera.permissionStatus = 'granted';
    await switchAwayAndBack(app);

    expect(await findShutter()).toBeOnTheScreen();
  });

  test('the first use asks for the permission and then starts the camera', async () => {
    const app = await renderObservationForm();
    app.camera.permissionStatus = 'undetermined';

    await pressButton('Add photo');

    expect(await findShutter()).toBeOnTheScreen();
  });
});

describe('shutter', () => {
  test('is disabled until the camera is ready', async () => {
    const app = await renderObservationForm();
    app.camera.startResult = 'starting';

    await pressButton('Add photo');

    expect(await findButton('Take photo')).toBeDisabled();
  });

  test('takes one photo on a double tap', async () => {
    const app = await renderObservationForm();
    await pressButton('Add photo');
    const shutter = await findShutter();

    await act(async () => {
      fireEvent.press(shutter);
      fireEvent.press(shutter);
    });

    await findPhotoTile();
    expect(app.camera.takePictureAsync).toHaveBeenCalledTimes(1);
  });

  test('unmounts the camera after the capture', async () => {
    await renderObservationForm();

    await takePhoto();

    expect(screen.queryByTestId('camera-view', { includeHiddenElements: true })).toBeNull();
  });

  test('attaches a photo that completes after the camera was closed, and stays on the form', async () => {
    const app = await renderObservationForm();
    let finishCapture;
    app.camera.takePictureAsync.mockReturnValue(
      new Promise((resolve) => (finishCapture = resolve)),
    );
    await pressButton('Add photo');
    await pressButton('Take photo');
    await pressButton('Close camera');

    finishCapture(app.device.capturePhoto());

    expect(await findPhotoTile()).toBeOnTheScreen();
  });

  test('reports a failed write and works on the next tap', async () => {
    const app = await renderObservationForm();
    app.device.failOperation('files.importFile', 1);
    await pressButton('Add photo');

    await pressButton('Take photo');
    await screen.findByText(/^The photo was not saved/);
    await pressButton('Take photo');

    await findPhotoTile();
    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });
});

test('a camera that failed to start can be started again', async () => {
  const app = await renderObservationForm();
  app.camera.startResult = 'failed';
  await pressButton('Add photo');
  await screen.findByText('The camera could not start');

  app.camera.startResult = 'ready';
  await pressButton('Try again');

  expect(await findShutter()).toBeOnTheScreen();
});

test('the flash setting is remembered after a restart', async () => {
  const app = await renderObservationForm();
  await pressButton('Add photo');
  await pressButton('Flash', 'switch');

  await app.restart();
  await openAssignment();
  await openSavedForm();
  await pressButton('Add photo');

  await screen.findByRole('switch', { name: 'Flash', checked: true });
  expect(screen.getByTestId('camera-view')).toHaveProp('flash', 'on');
});

describe('storage', () => {
  async function openCameraWithFreeBytes(app, freeBytes) {
    app.device.disk.setFreeBytes(freeBytes);
    await pressButton('Add photo');
  }

  test('shows the message instead of the camera below 200 MB', async () => {
    await openCameraWithFreeBytes(await renderObservationForm(), LOW_FREE_BYTES);

    expect(await screen.findByText(STORAGE_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-view')).toBeNull();
  });

  test('shows the camera at exactly 200 MB', async () => {
    await openCameraWithFreeBytes(await renderObservationForm(), 200_000_000);

    expect(await findShutter()).toBeOnTheScreen();
  });

  test('"Sync and free space" uploads a waiting photo, removes it and starts the camera', async () => {
    const app = await renderObservationForm();
    const { device, server } = app;
    server.switches.addFault('serverError', { path: '/media' });
    await takePhoto();
    await findPhotoTile();
    await app.waitUntilIdle();
    server.switches.clearFaults();
    jest
      .spyOn(device.services.files, 'getFreeBytes')
      .mockImplementation(async () => (device.disk.listPaths().length > 0 ? LOW_FREE_BYTES : 1e9));
    await pressButton('Add photo');

    await pressButton('Sync and free space');

    await findShutter();
    expect(app.office.listPhotos()).toHaveLength(1);
  });

  test('"Sync and free space" keeps a photo that cannot upload, and says what to do', async () => {
    const app = await renderObservationForm();
    await app.goOffline();
    await takePhoto();
    await findPhotoTile();
    await openCameraWithFreeBytes(app, LOW_FREE_BYTES);

    await pressButton('Sync and free space');

    await screen.findByText(/Connect so that your photos can upload/);
    expect(app.device.disk.listPaths('photos')).toHaveLength(1);
  });

  test('"Take photo anyway" starts the camera', async () => {
    await openCameraWithFreeBytes(await renderObservationForm(), LOW_FREE_BYTES);

    await pressButton('Take photo anyway');

    expect(await findShutter()).toBeOnTheScreen();
  });
});
