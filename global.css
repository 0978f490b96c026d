@tailwind base;
@tailwind components;
@tailwind utilities;

/* Inter's bold file is already bold. */
html {
  font-synthesis: none;
}
