import { act, renderHook } from '@testing-library/react-native';

import { useValueAfterPaint } from '@/hooks/use-value-after-paint';

jest.useFakeTimers();

const FRAME_DURATION_MS = 20;
const FIRST = { name: 'first' };
const SECOND = { name: 'second' };

const paintFrame = () => act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));

describe('useValueAfterPaint', () => {
  it('returns the previous value until the next frame is painted', async () => {
    const { result, rerender } = renderHook((value) => useValueAfterPaint(value), {
      initialProps: FIRST,
    });

    rerender(SECOND);
    expect(result.current).toBe(FIRST);

    await paintFrame();
    expect(result.current).toBe(SECOND);
  });

  it('returns initialValue until the first frame is painted', async () => {
    const { result } = renderHook(() => useValueAfterPaint(FIRST, null));
    expect(result.current).toBeNull();

    await paintFrame();
    expect(result.current).toBe(FIRST);
  });
});
