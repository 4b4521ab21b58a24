import { fireEvent, screen } from '@testing-library/react-native';

import { getAnalysis } from '../../src/database/analyses/analyses';
import {
  getAnalysisStatus,
  startAnalysisRequest,
} from '../../src/database/analyses/analysisRequests';
import { insertAnalysis, insertAnalyzedMistake } from '../builders/insights';
import { insertMistake } from '../builders/mistakes';
import { createSubscriberDevice, setAccountSubscription } from '../builders/subscriber';
import { STORE_ENTITLEMENTS } from '../fakes/fakeBilling';
import { CANNED_ANALYSIS } from '../fakes/fakeServer';
import { completeSignIn, findPaywall } from '../helpers/account';
import { launchAtMistake, launchAtNewMistake } from '../helpers/analysis';
import { advanceTimers, openTab, pressButton, setOnline, suspendApp } from '../helpers/app';

const ROUTE = 'POST /analysis';

const findNewCause = () => screen.findByText('The 7 was added instead of subtracted.');

async function launchAtAnalyzedMistake(device) {
  const mistakeId = await insertMistake(device.database);
  await insertAnalysis(device.database, mistakeId, {
    ...CANNED_ANALYSIS,
    cause: 'The previous cause.',
  });
  await launchAtMistake(device);
}

let device;
beforeEach(async () => {
  device = await createSubscriberDevice();
});

test('shows a formula in a knowledge point as plain text', async () => {
  await insertAnalyzedMistake(device.database, ['multiples of $\\pi$']);

  await launchAtMistake(device);

  expect(await screen.findByText('multiples of π')).toBeOnTheScreen();
});

describe('a successful analysis', () => {
  test('shows the cause, the steps, the suggestion and the model', async () => {
    await launchAtNewMistake(device);

    await pressButton('Analyze with AI');

    expect(await findNewCause()).toBeOnTheScreen();
    expect(screen.getByText('Divide both sides by 3.')).toBeOnTheScreen();
    expect(screen.getByText('Solve three more and check each one.')).toBeOnTheScreen();
    expect(screen.getByText(/Written by test-model/)).toBeOnTheScreen();
  });

  test('sends neither the notes nor the photo', async () => {
    const image = { id: 'photo', size: { width: 800, height: 400 } };
    await launchAtNewMistake(device, { wrongAnswer: 'x = 9', notes: 'Private', image });

    await pressButton('Analyze with AI');
    await findNewCause();

    expect(device.server.getRequestBodies(ROUTE)).toEqual([
      {
        problemText: 'Solve 3x + 7 = 22',
        wrongAnswer: 'x = 9',
        correctAnswer: null,
        subject: 'Math',
        errorType: 'other',
      },
    ]);
  });

  test('replaces the previous analysis', async () => {
    await launchAtAnalyzedMistake(device);

    await pressButton('Analyze again');
    await findNewCause();

    expect(screen.queryByText('The previous cause.')).toBeNull();
  });

  test('is saved after the user has left the screen', async () => {
    device.server.setDelay(ROUTE, 20_000);
    const mistakeId = await launchAtNewMistake(device);
    await pressButton('Analyze with AI');
    await pressButton('Back');

    await advanceTimers(20_000);

    expect(await getAnalysis(device.database, mistakeId)).toMatchObject({ model: 'test-model' });
  });

  test('sends one request for two taps that precede a render', async () => {
    await launchAtNewMistake(device);
    const button = await screen.findByRole('button', { name: 'Analyze with AI' });

    fireEvent.press(button);
    fireEvent.press(button);
    await findNewCause();

    expect(device.server.getRequestBodies(ROUTE)).toHaveLength(1);
  });

  test('counts toward the usage in Settings', async () => {
    await launchAtNewMistake(device);
    await pressButton('Analyze with AI');
    await findNewCause();

    await pressButton('Back');
    await openTab('Settings');

    expect(await screen.findByText('1 of 50 AI requests today')).toBeOnTheScreen();
  });
});

describe('a failed analysis', () => {
  test('keeps the previous analysis after a 500', async () => {
    device.server.failNext(ROUTE, 500);
    await launchAtAnalyzedMistake(device);

    await pressButton('Analyze again');

    expect(await screen.findByText('Analysis failed')).toBeOnTheScreen();
    expect(screen.getByText('The previous cause.')).toBeOnTheScreen();
  });

  test('succeeds on Retry', async () => {
    device.server.failNext(ROUTE, 500);
    await launchAtNewMistake(device);
    await pressButton('Analyze with AI');

    await pressButton('Retry');

    expect(await findNewCause()).toBeOnTheScreen();
  });

  test('times out and ignores a response that arrives after 31 s', async () => {
    device.server.setDelay(ROUTE, 31_000);
    await launchAtAnalyzedMistake(device);
    await pressButton('Analyze again');
    await screen.findByText('Analyzing…');

    await advanceTimers(32_000);

    expect(await screen.findByText('The AI took too long to answer.')).toBeOnTheScreen();
    expect(screen.getByText('The previous cause.')).toBeOnTheScreen();
  });

  test('is shown for a request that a killed app left pending', async () => {
    const mistakeId = await insertMistake(device.database);
    await device.database.runTransaction((transaction) =>
      startAnalysisRequest(transaction, mistakeId),
    );

    await launchAtMistake(device);

    expect(await screen.findByText('Analysis failed')).toBeOnTheScreen();
  });
});

describe('a refused analysis', () => {
  test('shows Daily limit reached after a 429', async () => {
    device.server.failNext(ROUTE, 429);
    await launchAtNewMistake(device);

    await pressButton('Analyze with AI');

    expect(await screen.findByText('Daily limit reached')).toBeOnTheScreen();
  });

  test('stores no failure after a 429', async () => {
    device.server.failNext(ROUTE, 429);
    const mistakeId = await launchAtNewMistake(device);

    await pressButton('Analyze with AI');

    await screen.findByText('Daily limit reached');
    expect(await getAnalysisStatus(device.database, mistakeId)).toBe('done');
  });

  test('is offered again on the day after a 429', async () => {
    device.server.failNext(ROUTE, 429);
    await launchAtNewMistake(device);
    await pressButton('Analyze with AI');
    await screen.findByText('Daily limit reached');

    await suspendApp(device, { days: 1 });

    expect(await screen.findByRole('button', { name: 'Analyze with AI' })).toBeOnTheScreen();
  });

  test('is offered again once the device is back online', async () => {
    device.services.connectivity.setOnline(false);
    await launchAtNewMistake(device);
    await pressButton('Analyze with AI');
    await screen.findByText('Connect to analyze');

    await setOnline(device, true);

    expect(await screen.findByRole('button', { name: 'Analyze with AI' })).toBeOnTheScreen();
  });

  test('resumes after the sign-in that follows a 401', async () => {
    device.server.failNext(ROUTE, 401);
    await launchAtNewMistake(device);
    await pressButton('Analyze with AI');

    await completeSignIn();

    expect(await findNewCause()).toBeOnTheScreen();
  });

  test('can be started again when the user backs out of sign-in', async () => {
    device.server.failNext(ROUTE, 401);
    await launchAtNewMistake(device);
    await pressButton('Analyze with AI');
    await screen.findByLabelText('Email');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Analyze with AI' })).toBeOnTheScreen();
  });

  test('succeeds after a 402 by sending the transaction again', async () => {
    await launchAtNewMistake(device);
    setAccountSubscription(device.server, 'lapsed');

    await pressButton('Analyze with AI');

    expect(await findNewCause()).toBeOnTheScreen();
    expect(device.server.getRequestBodies(ROUTE)).toHaveLength(2);
  });

  test('does not suggest Restore when the subscription expired while the app was open', async () => {
    await launchAtNewMistake(device);
    device.services.billing.setEntitlement(STORE_ENTITLEMENTS.lapsed);
    setAccountSubscription(device.server, 'lapsed');

    await pressButton('Analyze with AI');

    await findPaywall();
    await advanceTimers(1000);
    expect(screen.queryByText(/We couldn’t confirm your subscription/)).toBeNull();
  });

  test('opens the Paywall after a second 402', async () => {
    device.server.failNext(ROUTE, 402);
    device.server.failNext(ROUTE, 402);
    await launchAtNewMistake(device);

    await pressButton('Analyze with AI');

    expect(await screen.findByText(/We couldn’t confirm your subscription/)).toBeOnTheScreen();
  });
});

describe('a lapsed subscriber', () => {
  beforeEach(async () =>
    launchAtAnalyzedMistake(await createSubscriberDevice({ subscription: 'lapsed' })),
  );

  test('still reads an analysis', async () => {
    expect(await screen.findByText('The previous cause.')).toBeOnTheScreen();
  });

  test('meets the Paywall on Analyze again', async () => {
    await pressButton('Analyze again');

    expect(await findPaywall()).toBeOnTheScreen();
  });
});

test('a photo-only mistake asks for its text instead of offering an analysis', async () => {
  await launchAtNewMistake(device, {
    problemText: '',
    image: { id: 'photo', size: { width: 800, height: 400 } },
  });

  expect(await screen.findByText(/type the problem to analyze it/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Analyze with AI' })).toBeNull();
});
