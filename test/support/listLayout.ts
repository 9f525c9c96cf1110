import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, ScrollView, View } from 'react-native';

const ROW_SIZE = { width: 358, height: 68 };
const VIEWPORT_SIZE = { ...ROW_SIZE, height: 10 * ROW_SIZE.height };
const BATCH_PERIOD_MS = 50;
/** A list mounts ten rows in each batch. */
const BATCH_COUNT = 6;

function layOutMountedRows() {
  const cells = screen.UNSAFE_root.findAll(({ props }) => 'cellKey' in props && 'index' in props);
  for (const cell of cells) {
    const layout = { ...ROW_SIZE, x: 0, y: cell.props.index * ROW_SIZE.height };
    fireEvent(cell.findByType(View), 'layout', { nativeEvent: { layout } });
  }
}

/**
 * Scrolls the rendered FlatList until `rowIndex` is the first of ten visible rows, and lets it
 * mount its window. Jest has no layout engine, so this supplies the sizes. It needs fake timers.
 */
export async function scrollList(rowIndex: number) {
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  const height = screen.UNSAFE_getByType(FlatList).props.data.length * ROW_SIZE.height;
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * ROW_SIZE.height },
    contentSize: { ...ROW_SIZE, height },
    layoutMeasurement: VIEWPORT_SIZE,
  };
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT_SIZE } });
  fireEvent(scrollView, 'contentSizeChange', ROW_SIZE.width, height);
  fireEvent(scrollView, 'scroll', { nativeEvent, timeStamp: Date.now() });

  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
    layOutMountedRows();
    await act(async () => jest.advanceTimersByTime(BATCH_PERIOD_MS));
  }
}
