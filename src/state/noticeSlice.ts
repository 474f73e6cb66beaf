import type { SliceContext } from "./store";

export type Notice = { message: string; tone: "success" | "error" };

/** The snackbar's content. It outlives the screen that posts it. */
export type NoticeSlice = {
  notice: Notice | null;
  setNotice: (notice: Notice | null) => void;
};

export function createNoticeSlice({ setState }: SliceContext): NoticeSlice {
  return { notice: null, setNotice: (notice) => setState({ notice }) };
}
