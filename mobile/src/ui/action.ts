/** A labelled thing to do, for the parts that draw their own button. */
export interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}
