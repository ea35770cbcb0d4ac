export const layout = {
  /** A window narrower than this has the small gutter. */
  narrowBreakpoint: 380,
  /** A window shorter than this has smaller artwork. */
  shortBreakpoint: 700,
  maxContentWidth: 560,
  maxDialogWidth: 400,
  touchTarget: 44,
  fieldHeight: 52,
};
