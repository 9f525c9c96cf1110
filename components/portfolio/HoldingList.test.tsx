import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, FlatList, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { formatHoldingFigures } from '@/domain/portfolio/holdingFigures';
import { buildHoldings } from '@/test/builders';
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

function renderList() {
  const callbacks = {
    onEdit: jest.fn(),
    onMove: jest.fn(() => new Promise(() => {})),
    onDelete: jest.fn(),
  };
  render(
    <GestureHandlerRootView>
      <HoldingList
        {...callbacks}
        figures={formatHoldingFigures({ holdings, baseCurrency: 'AUD' }, null, 'en-AU')}
        pendingHoldingIds={new Set()}
        header={<View />}
        footer={<View />}
      />
    </GestureHandlerRootView>,
  );
  layOutList();
  return callbacks;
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
  fireEvent(screen.getByLabelText(`Drag ${ticker}`, { hidden: true }), 'longPress');
  return firePan(screen.UNSAFE_root, { translationY: rowCount * ROW_LAYOUT.height - 1 });
}

describe('swipe', () => {
  it('deletes the row after a long swipe to the left', async () => {
    const { onDelete } = renderList();

    await swipeRow(1, -200);

    expect(onDelete.mock.calls).toEqual([[holdings[1].id]]);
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
