/* Makes browser rendering match the phone's. */

body {
  background: #0d1527;
}

/* view-shot measures text baselines with an inline image, which Tailwind's reset turns into a block. */
img {
  display: inline-block !important;
}

/* Text fields draw their own focus border. */
input:not([type='checkbox']):focus,
textarea:focus {
  outline: none;
}

/* react-native-web ignores thumbColor while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}

/* Tailwind's reset overrides placeholderTextColor. */
::placeholder,
:placeholder-shown {
  color: var(--placeholderTextColor) !important;
}
