/** Reports how much of a long job is done, from 0 to 1. Throwing from it stops the job. */
export type Progress = (share: number) => void;

/** Works through `items`, letting the screen draw and take touches after every `size` of them. */
export async function inSlices<T>(
  items: readonly T[],
  size: number,
  work: (item: T) => void,
  onProgress?: Progress,
): Promise<void> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await new Promise<void>(resolve => setTimeout(resolve, 0));
    onProgress?.(start / items.length);
    items.slice(start, start + size).forEach(item => work(item));
  }
}

/** The progress of one stage, which spans `from` to `to` of the whole job. */
export const stage =
  (onProgress: Progress | undefined, from: number, to: number): Progress =>
  share =>
    onProgress?.(from + share * (to - from));
