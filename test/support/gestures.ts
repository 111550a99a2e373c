import { act, fireEventAsync } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { parseTime } from './builders';
import { CELL_LAYOUT } from './phoneLayout';
import { getControl } from './queries';
import { flushTimers } from './userActions';

const BAR_WIDTH = 270;

/**
 * Touches the timeline bar at the first of elapsedTimes, such as "15:07", and drags through the
 * others. They count from the start of a day that has dayHours.
 */
export async function dragTimeline(elapsedTimes, dayHours = 24) {
  await fireEventAsync(getControl('adjustable', 'Timeline'), 'layout', {
    nativeEvent: { layout: { width: BAR_WIDTH } },
  });
  await flushTimers();
  const xs = elapsedTimes.map((time) => (BAR_WIDTH * parseTime(time)) / (dayHours * 60));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('scrub-gesture'), [
      { state: State.BEGAN, x: xs[0] },
      ...xs.map((x) => ({ state: State.ACTIVE, x })),
      { state: State.END, x: xs.at(-1) },
    ]),
  );
  await flushTimers();
}

export function tapTimeline(elapsedTime, dayHours = 24) {
  return dragTimeline([elapsedTime], dayHours);
}

/** Returns the y of the center of the tile at index, in a list that has not scrolled. */
export function getTileCenter(index) {
  return (index + 0.5) * CELL_LAYOUT.height;
}

/**
 * Long-presses the tile list at startY and returns the steps that continue the drag. It emits the
 * native events itself, because fireGestureHandler always runs a gesture to its end.
 */
export async function startTileDrag(startY) {
  const { handlerTag } = getByGestureTestId('reorder-gesture');

  async function emitEvent(eventName, event) {
    await act(async () => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
    await flushTimers();
  }

  function changeState(oldState, state) {
    return emitEvent('onGestureHandlerStateChange', { oldState, state, y: startY });
  }

  await changeState(State.UNDETERMINED, State.BEGAN);
  await changeState(State.BEGAN, State.ACTIVE);
  return {
    moveTo: (y) => emitEvent('onGestureHandlerEvent', { state: State.ACTIVE, y }),
    drop: () => changeState(State.ACTIVE, State.END),
    cancel: () => changeState(State.ACTIVE, State.CANCELLED),
  };
}

export async function dragTile(sourceIndex, targetIndex) {
  const drag = await startTileDrag(getTileCenter(sourceIndex));
  await drag.moveTo(getTileCenter(targetIndex));
  await drag.drop();
}
