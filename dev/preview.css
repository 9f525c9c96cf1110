/*
 * The draggable list measures a row when it mounts, and expects a position that ignores the scroll
 * offset, as on a phone. react-native-web subtracts the offset of a positioned or transformed list.
 */
[data-testid='holding-list'] {
  position: static;
  transform: none;
}
