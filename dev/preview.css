html {
  color-scheme: dark;
  background: #000;
}

/* On a phone, only text with the selectable prop can be selected. */
body {
  user-select: none;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

/* The field draws its own focus border. */
input {
  outline: none;
}

/* A phone keeps the layout of a covered screen. Without a layout, FlashList mounts every item. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-web ignores snapToOffsets. */
[data-testid='time-wheel'] {
  scroll-snap-type: y mandatory;
}

[data-testid='time-wheel'] > * > * {
  scroll-snap-align: center;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* On a phone, nested text of another size does not increase the line height. */
span {
  line-height: 1 !important;
}
