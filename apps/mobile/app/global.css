@tailwind base;
@tailwind components;
@tailwind utilities;

/* Tailwind's own placeholder grey is too faint to read. */
input::placeholder,
textarea::placeholder {
  color: var(--placeholderTextColor);
}
