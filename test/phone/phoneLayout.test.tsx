// Jest computes no layout. These tests supply the native events and read the resulting styles.
import { pressButton } from '../interactions';
import { createRoute } from '../routeFixtures';
import { GUIDANCE_URL, launchApp, NEW_ALARM_URL, preparePhone, TAP } from './phoneHarness';

import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { showToast } from '@/components/ui';

import { createMe } from '../accountFixtures';

type Element = ReturnType<typeof screen.getByText>;

const PORTRAIT = {
  window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const LANDSCAPE = {
  window: { ...PORTRAIT.window, width: 844, height: 390 },
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};
// prettier-ignore
const ROUTE = createRoute([[0, 0], [0, 1000]]);
const KEYBOARD = { screenX: 0, screenY: 508, width: 390, height: 336 };

function setDisplay({ window, insets }: typeof PORTRAIT) {
  Dimensions.set({ window, screen: window });
  Object.assign(initialWindowMetrics!.insets, insets);
}

function listAncestors({ parent }: Element): Element[] {
  return parent ? [parent, ...listAncestors(parent)] : [];
}

const getStyle = (element: Element) => StyleSheet.flatten(element.props.style) ?? {};
const listAncestorStyles = (element: Element) => listAncestors(element).map(getStyle);

/** Lays out the `KeyboardAvoidingView` around `element` and returns where its content ends. */
async function measureContentBottom(element: Element, frame: { y: number; height: number }) {
  const view = listAncestors(element).find(
    (ancestor) => ancestor.props.onLayout && 'paddingBottom' in getStyle(ancestor),
  )!;
  await fireEvent(view, 'layout', { persist: jest.fn(), nativeEvent: { layout: frame } });
  return frame.y + frame.height - getStyle(view).paddingBottom;
}

/** Android sends no `keyboardWill…` events. */
async function emitKeyboardEvents(action: 'Show' | 'Hide') {
  for (const phase of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    await act(() =>
      DeviceEventEmitter.emit(`keyboard${phase}${action}`, { endCoordinates: KEYBOARD }),
    );
  }
}

async function openForm() {
  await launchApp({ url: NEW_ALARM_URL });
  return screen.findByRole('button', { name: 'Raise alarm' });
}

async function openSheet() {
  await launchApp();
  await pressButton('Map layers');
  return screen.findByRole('heading', { name: 'Map layers' });
}

beforeEach(() => {
  preparePhone().setRoutes({ 'GET /me': createMe(['member', 'commander']), 'GET /route': ROUTE });
  setDisplay(PORTRAIT);
});

afterEach(() => jest.restoreAllMocks());

describe('an open keyboard', () => {
  afterEach(() => emitKeyboardEvents('Hide'));

  test("does not cover a form's footer", async () => {
    const submitButton = await openForm();

    await emitKeyboardEvents('Show');

    expect(await measureContentBottom(submitButton, { y: 47, height: 763 })).toBe(KEYBOARD.screenY);
  });

  test('does not cover a toast that appears later', async () => {
    await openForm();
    await emitKeyboardEvents('Show');

    await act(() => showToast({ message: 'Not saved.', tone: 'danger' }));

    const toast = screen.getByText('Not saved.');
    expect(await measureContentBottom(toast, { y: 0, height: 844 })).toBe(KEYBOARD.screenY);
  });

  test('scrolls the focused field and its error into view', async () => {
    const input = { getBoundingClientRect: () => ({ bottom: 600 }) };
    const viewport = { contains: () => true, getBoundingClientRect: () => ({ bottom: 430 }) };
    const { prototype } = ScrollView as unknown as {
      prototype: Record<'getNativeScrollRef' | 'scrollTo', jest.Mock>;
    };
    await openForm();
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as never);
    prototype.getNativeScrollRef.mockReturnValueOnce(viewport);

    await emitKeyboardEvents('Show');

    expect(prototype.scrollTo).toHaveBeenCalledWith({ y: 600 - 430 + 48 });
  });

  test('limits a sheet to the space above it', async () => {
    const title = await openSheet();
    const backdropParent = screen.getByLabelText('Close').parent!;
    await fireEvent(backdropParent, 'layout', { nativeEvent: { layout: PORTRAIT.window } });

    await emitKeyboardEvents('Show');

    expect(listAncestorStyles(title)).toContainEqual(
      expect.objectContaining({ maxHeight: KEYBOARD.screenY - PORTRAIT.insets.top }),
    );
  });
});

describe('the safe area', () => {
  test('contains a form', async () => {
    expect(listAncestorStyles(await openForm())).toContainEqual(
      expect.objectContaining({ paddingTop: 47, paddingBottom: 34 }),
    );
  });

  test('contains a sheet', async () => {
    expect(listAncestorStyles(await openSheet())).toContainEqual(
      expect.objectContaining({ paddingBottom: 34 }),
    );
  });

  test.each([
    ['the tab bar', {}, 'Menu'],
    ['the response buttons', TAP, 'Not coming'],
  ])('contains %s', async (_name, launchOptions, label) => {
    await launchApp(launchOptions);

    const ancestors = listAncestors(await screen.findByLabelText(label));

    expect(ancestors.map(({ props }) => props.edges?.bottom)).toContain('additive');
  });

  test("contains Navigation's panel in landscape", async () => {
    setDisplay(LANDSCAPE);
    await launchApp({ url: GUIDANCE_URL });

    const startButton = await screen.findByRole('button', { name: 'Start' });

    expect(listAncestorStyles(startButton)).toContainEqual(
      expect.objectContaining({ marginLeft: 47 + 12, marginBottom: 21 }),
    );
  });
});

describe('at the largest text size the Alarm screen', () => {
  beforeEach(async () => {
    setDisplay({ ...PORTRAIT, window: { ...PORTRAIT.window, fontScale: 3.5 } });
    await launchApp(TAP);
    await screen.findByText('Pożar budynku mieszkalnego');
  });

  test('at most doubles any text', () => {
    const unlimitedTexts = screen
      .getAllByText(/./)
      .filter(
        ({ props }) => props.allowFontScaling !== false && !(props.maxFontSizeMultiplier <= 2),
      );

    expect(unlimitedTexts.map(({ children }) => children)).toEqual([]);
  });

  test('keeps its buttons outside the part that scrolls', () => {
    const ancestors = listAncestors(screen.getByRole('button', { name: 'Not coming' }));

    expect(ancestors.map(({ type }) => type)).not.toContain('RCTScrollView');
  });
});
