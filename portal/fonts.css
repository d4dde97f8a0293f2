/* The app names each weight as a family. All four are instances of one variable font. */
@font-face {
  font-family: Montserrat_400Regular;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource-variable/montserrat/files/montserrat-latin-wght-normal.woff2');
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: Montserrat_400Regular;
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource-variable/montserrat/files/montserrat-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02BA;
}

@font-face {
  font-family: Montserrat_500Medium;
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource-variable/montserrat/files/montserrat-latin-wght-normal.woff2');
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: Montserrat_500Medium;
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource-variable/montserrat/files/montserrat-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02BA;
}

@font-face {
  font-family: Montserrat_600SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource-variable/montserrat/files/montserrat-latin-wght-normal.woff2');
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: Montserrat_600SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource-variable/montserrat/files/montserrat-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02BA;
}

@font-face {
  font-family: Montserrat_700Bold;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource-variable/montserrat/files/montserrat-latin-wght-normal.woff2');
  unicode-range: U+0000-00FF, U+2000-206F, U+20AC, U+2212;
}

@font-face {
  font-family: Montserrat_700Bold;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource-variable/montserrat/files/montserrat-latin-ext-wght-normal.woff2');
  unicode-range: U+0100-02BA;
}

/* The subsets above lack arrows and signs such as ≤. A page loads a full font only to show one. */
@font-face {
  font-family: Montserrat_400Regular;
  font-weight: 400;
  font-display: swap;
  src: url('@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf');
  unicode-range: U+2190-22FF;
}

@font-face {
  font-family: Montserrat_500Medium;
  font-weight: 500;
  font-display: swap;
  src: url('@expo-google-fonts/montserrat/500Medium/Montserrat_500Medium.ttf');
  unicode-range: U+2190-22FF;
}

@font-face {
  font-family: Montserrat_600SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf');
  unicode-range: U+2190-22FF;
}

@font-face {
  font-family: Montserrat_700Bold;
  font-weight: 700;
  font-display: swap;
  src: url('@expo-google-fonts/montserrat/700Bold/Montserrat_700Bold.ttf');
  unicode-range: U+2190-22FF;
}
