/** A thumb's ARIA attributes, without their prefix. */
export interface ThumbDescription {
  label: string;
  valuemin: number;
  valuemax: number;
  valuenow: number;
  valuetext: string;
}
