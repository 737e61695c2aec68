import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { FieldError } from '@/components/ui/TextField';
import { createDatabase } from '@/lib/db/database';
import { showToast } from '@/lib/toast';

import { createSqlJsExecutor, openSqlJsDatabase } from '../support/memoryDatabase';
import { advanceTime, renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';

const SHEET_ANIMATION_DURATION_MS = 500;

async function pressButtonAndFinishAnimation(name: string) {
  await pressButton(name);
  await advanceTime(SHEET_ANIMATION_DURATION_MS);
}

describe('startup', () => {
  test('a retry opens a database that failed to open', async () => {
    const openConnection = jest
      .fn()
      .mockRejectedValueOnce(new Error('SQLITE_FULL'))
      .mockResolvedValue(createSqlJsExecutor(await openSqlJsDatabase()));
    await renderApp({ url: '/missing', services: { database: createDatabase(openConnection) } });
    expect(screen.getByText('Could not open your garage')).toBeOnTheScreen();

    await pressButtonAndFinishAnimation('Try again');

    expect(await screen.findByText('This screen does not exist')).toBeOnTheScreen();
  });

  test('the chosen language survives a restart', async () => {
    const app = await renderApp({ url: '/missing' });
    act(() => app.getStores().preferences.getState().updatePreferences({ language: 'pl' }));

    await app.restartApp('/missing');

    expect(screen.getByText('Nie ma takiego ekranu')).toBeOnTheScreen();
  });

  test('a screen that throws shows the error state', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const example = () => {
      throw new Error('Render failure');
    };

    await renderApp({ url: '/example', routes: { example } });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});

describe('query cache', () => {
  async function renderQueryThatSucceedsOnce(meta: { persist: boolean }) {
    const queryFn = jest
      .fn<Promise<string>, []>()
      .mockResolvedValueOnce('Loaded')
      .mockRejectedValue(new Error('Network error'));
    function QueryScreen() {
      const { data, refetch } = useQuery({ queryKey: ['example'], queryFn, meta });
      return <Button label={data ?? 'No data'} onPress={() => void refetch()} />;
    }
    const app = await renderApp({
      url: '/example',
      routes: { example: QueryScreen },
      scenario: { isOnline: false },
    });
    await advanceTime(100);
    return app;
  }

  test('a query runs while offline', async () => {
    await renderQueryThatSucceedsOnce({ persist: false });

    expect(screen.getByText('Loaded')).toBeOnTheScreen();
  });

  test('an unmarked query does not survive a restart', async () => {
    const app = await renderQueryThatSucceedsOnce({ persist: false });

    await app.restartApp('/example');

    expect(screen.getByText('No data')).toBeOnTheScreen();
  });

  test('a persisted query survives a failed refetch and a restart', async () => {
    const app = await renderQueryThatSucceedsOnce({ persist: true });
    await pressButtonAndFinishAnimation('Loaded');

    await app.restartApp('/example');

    expect(screen.getByText('Loaded')).toBeOnTheScreen();
  });
});

describe('screen reader announcements', () => {
  const announce = jest.spyOn(
    AccessibilityInfo,
    Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility',
  );

  test.each([
    ['an error banner', <Banner key="banner" tone="danger" message="Not saved" />],
    ['a field error', <FieldError key="field" message="Not saved" />],
    ['an error state', <ErrorState key="state" title="Not saved" onRetry={jest.fn()} />],
  ])('%s is announced once', async (_, element) => {
    announce.mockClear();

    await renderApp({ url: '/example', routes: { example: () => element } });

    expect(announce.mock.calls.map(([message]) => message)).toEqual(['Not saved']);
  });
});

if (Platform.OS === 'ios') {
  test('each toast mounts a new window overlay, which iOS stacks above an open modal', async () => {
    await renderApp({ url: '/missing' });
    act(() => showToast('First'));
    const firstOverlay = screen.UNSAFE_getByType(FullWindowOverlay);

    act(() => showToast('Second'));

    expect(screen.UNSAFE_getByType(FullWindowOverlay) === firstOverlay).toBe(false);
    expect(screen.getByText('Second')).toBeOnTheScreen();
  });
}

test('a toast is unmounted after it hides', async () => {
  await renderApp({ url: '/missing' });
  act(() => showToast('Saved'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
});

test('a non-dismissible sheet returns when an earlier gesture finishes closing it', async () => {
  const example = () => (
    <Sheet isVisible isDismissible={false} title="Writing" onClose={jest.fn()}>
      <SkeletonRows />
    </Sheet>
  );
  await renderApp({ url: '/example', routes: { example } });

  fireEvent(await screen.findByTestId('sheet'), 'close');
  await advanceTime(SHEET_ANIMATION_DURATION_MS);

  expect(screen.getByText('Writing')).toBeOnTheScreen();
});

describe('confirmation dialog', () => {
  function DialogScreen() {
    const [isVisible, setIsVisible] = useState(false);
    return (
      <Screen title="Example" footer={<Button label="Open" onPress={() => setIsVisible(true)} />}>
        <SkeletonRows />
        <ConfirmDialog
          isVisible={isVisible}
          title="Are you sure?"
          confirmLabel="Confirm"
          onConfirm={() => showToast('Confirmed', 'success')}
          onCancel={() => setIsVisible(false)}
        />
      </Screen>
    );
  }

  beforeEach(async () => {
    await renderApp({ url: '/example', routes: { example: DialogScreen } });
    await pressButtonAndFinishAnimation('Open');
  });

  test('calls onConfirm', async () => {
    await pressButtonAndFinishAnimation('Confirm');

    expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  });

  test('closes on cancel', async () => {
    await pressButtonAndFinishAnimation('Cancel');

    expect(screen.queryByText('Are you sure?')).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('hides its screen from TalkBack', () => {
      expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
    });

    test('returns its screen to TalkBack when it closes', async () => {
      await pressButtonAndFinishAnimation('Cancel');

      expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
    });

    test('closes on the back button', async () => {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await advanceTime(SHEET_ANIMATION_DURATION_MS);

      expect(screen.queryByText('Are you sure?')).toBeNull();
    });
  }

  test('hides while another route covers its screen', async () => {
    act(() => router.push('/garage'));
    await advanceTime(SHEET_ANIMATION_DURATION_MS);

    expect(screen.queryByText('Are you sure?')).toBeNull();
  });

  test('returns when the covering route closes', async () => {
    act(() => router.push('/garage'));
    act(() => router.back());

    expect(await screen.findByText('Are you sure?')).toBeOnTheScreen();
  });
});
