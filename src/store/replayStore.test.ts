import { createReplayStore } from './replayStore';

test('a replay plays to the end, stops there, and starts over on the next Play', () => {
  const replay = createReplayStore(3600);
  const { playOrPause, advance, seek } = replay.getState();
  advance(1000);
  expect(replay.getState().positionS).toBe(0);
  playOrPause();
  advance(1000);
  expect(replay.getState()).toMatchObject({ speed: 120, positionS: 120, isPlaying: true });
  seek(3590);
  advance(1000);
  expect(replay.getState()).toMatchObject({ positionS: 3599, isPlaying: false });
  playOrPause();
  expect(replay.getState()).toMatchObject({ positionS: 0, isPlaying: true });
});
