import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, FlatList, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { formatHoldingFigures } from '@/domain/portfolio/holdingFigures';
import { buildHoldings } from '@/test/builders';
import { scrollList } from '@/test/support/listLayout';
import { HoldingList } from './HoldingList';

// Jest has no layout engine, so this file supplies every measurement.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ pageX: 0 }),
}));

const ROW_LAYOUT = { x: 0, y: 0, width: 358, height: 68 };
const ANIMATION_DURATION_MS = 5000;
const holdings = buildHoldings(3);

beforeEach(() => jest.useFakeTimers());

function finishAnimations() {
  jest.advanceTimersByTime(ANIMATION_DURATION_MS);
}

function layOutList() {
  const { width, height } = ROW_LAYOUT;
  View.prototype.measureLayout.mockImplementation(function (_container, onSuccess) {
    const index = holdings.findIndex(({ id }) => id === this.props.cellKey);
    onSuccess(0, index * height, width, height);
  });
  screen.UNSAFE_getAllByType(View).forEach((view) => {
    if (view.props.onLayout) fireEvent(view, 'layout', { nativeEvent: { layout: ROW_LAYOUT } });
  });
  const list = screen.UNSAFE_getByType(FlatList);
  const viewableItems = holdings.map((_holding, index) => ({ index, isViewable: true }));
  fireEvent(list, 'contentSizeChange', width, holdings.length * height);
  fireEvent(list, 'viewableItemsChanged', { viewableItems });
}

function renderHoldings(listedHoldings) {
  const portfolio = { holdings: listedHoldings, baseCurrency: 'AUD' };
  const callbacks = {
    onEdit: jest.fn(),
    onMove: jest.fn(() => new Promise(() => {})),
    onDelete: jest.fn(),
  };
  render(
    <GestureHandlerRootView>
      <HoldingList
        {...callbacks}
        figures={formatHoldingFigures(portfolio, null, 'en-AU')}
        pendingHoldingIds={new Set()}
        header={<View />}
        footer={<View />}
      />
    </GestureHandlerRootView>,
  );
  return callbacks;
}

function renderList() {
  const callbacks = renderHoldings(holdings);
  layOutList();
  return callbacks;
}

function queryRow(ticker) {
  return screen.queryByRole('button', { name: new RegExp(`^${ticker}\\b`) });
}

function pressHandle(ticker) {
  fireEvent(screen.getByLabelText(`Drag ${ticker}`, { hidden: true }), 'longPress');
}

/** Pans the outermost gesture in `element`. The libraries give their gestures no test id. */
async function firePan(element, translation) {
  await act(async () => finishAnimations());
  const { gesture } = element.findAllByType(GestureDetector)[0].props;
  // fireGestureHandler sends all events at once, but on a phone frames pass between them.
  const subscription = DeviceEventEmitter.addListener('onGestureHandlerEvent', finishAnimations);
  await act(async () => {
    fireGestureHandler(gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, ...translation },
      { state: State.END, velocityX: 0, ...translation },
    ]);
  });
  subscription.remove();
  await act(async () => finishAnimations());
}

function swipeRow(index, translationX) {
  return firePan(screen.UNSAFE_getAllByType(ReanimatedSwipeable)[index], { translationX });
}

function dragRow(ticker, rowCount) {
  pressHandle(ticker);
  return firePan(screen.UNSAFE_root, { translationY: rowCount * ROW_LAYOUT.height - 1 });
}

describe('swipe', () => {
  it('deletes the row after a long swipe to the left', async () => {
    const { onDelete } = renderList();

    await swipeRow(1, -200);

    expect(onDelete.mock.calls).toEqual([[holdings[1].id]]);
  });

  it('mounts the Delete label for the swiped row only', async () => {
    renderList();

    await swipeRow(1, -60);

    expect(screen.getAllByText('Delete', { hidden: true })).toHaveLength(1);
  });

  it.each([-60, 200])('keeps the row after a swipe of %d points', async (translationX) => {
    const { onDelete } = renderList();

    await swipeRow(1, translationX);

    expect(onDelete).not.toHaveBeenCalled();
  });
});

describe('drag', () => {
  it.each([
    [0, 2, 2],
    [2, -1, 1],
  ])('moves row %d by %d rows to index %d', async (index, rowCount, expectedIndex) => {
    const { onMove } = renderList();

    await dragRow(holdings[index].ticker, rowCount);

    expect(onMove.mock.calls).toEqual([[holdings[index].id, expectedIndex]]);
  });

  it('shows the new order before the move is stored', async () => {
    renderList();

    await dragRow('T1', 1);

    expect(screen.getAllByRole('button')[0]).toHaveAccessibleName(/^T2/);
  });

  it('makes no move when the row is dropped where it was', async () => {
    const { onMove } = renderList();

    await dragRow('T2', 0);

    expect(onMove).not.toHaveBeenCalled();
  });
});

describe('50 holdings', () => {
  const manyHoldings = buildHoldings(50);

  it('mounts two screens of rows at first', async () => {
    renderHoldings(manyHoldings);

    await scrollList(0);

    expect(screen.getAllByRole('button')).toHaveLength(20);
  });

  it('unmounts a row that is far from the viewport', async () => {
    renderHoldings(manyHoldings);
    await scrollList(10);

    await scrollList(40);

    expect(queryRow('T15')).toBeNull();
  });

  it('keeps the dragged row mounted when it is far from the viewport', async () => {
    renderHoldings(manyHoldings);
    await scrollList(10);
    pressHandle('T15');

    await scrollList(40);

    expect(queryRow('T15')).toBeOnTheScreen();
  });

  it('moves the last mounted row down with its accessibility action', async () => {
    const { onMove } = renderHoldings(manyHoldings);
    await scrollList(0);

    fireEvent(queryRow('T20'), 'accessibilityAction', { nativeEvent: { actionName: 'moveDown' } });

    expect(onMove.mock.calls).toEqual([[manyHoldings[19].id, 20]]);
  });
});
