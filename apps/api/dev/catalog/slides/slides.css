/* Shared by every slide deck. A deck's root element selects a cover-art palette by class. */
@font-face {
  font-family: Fredoka;
  src: url('../../../../../node_modules/@expo-google-fonts/fredoka/600SemiBold/Fredoka_600SemiBold.ttf');
}
@font-face {
  font-family: 'Nunito Sans';
  src: url('../../../../../node_modules/@expo-google-fonts/nunito-sans/700Bold/NunitoSans_700Bold.ttf');
}

.violet { --start: #2f1480; --end: #6d34e0; --primary: #ffc257; --secondary: #ff6f8b; --tint: #fff3d6; --shade: #1e0d55; --text: #fff8e7; }
.navy { --start: #0b173f; --end: #1d449e; --primary: #ffb877; --secondary: #f9667a; --tint: #e3f3ff; --shade: #070f2e; --text: #f4f9ff; }
.green { --start: #053329; --end: #0b6b53; --primary: #f9d566; --secondary: #3fc496; --tint: #f3f7d9; --shade: #03241d; --text: #f7fae3; }
.purple { --start: #4a0c36; --end: #a31b5d; --primary: #ffc9a8; --secondary: #ff7a59; --tint: #fff0e6; --shade: #2e0723; --text: #fff4ec; }
.yellow { --start: #ffe7a8; --end: #ffc45e; --primary: #f9772f; --secondary: #d92f45; --tint: #fffaeb; --shade: #3d1747; --text: #33133c; }
.blue { --start: #d7f0fd; --end: #8fd0f6; --primary: #ff9068; --secondary: #2f6fe0; --tint: #ffffff; --shade: #0d2558; --text: #0d2558; }

#background stop:first-child { stop-color: var(--start); }
#background stop:last-child { stop-color: var(--end); }
#accent stop:first-child { stop-color: var(--primary); }
#accent stop:last-child { stop-color: var(--secondary); }

/* Text is at least 36 px, which is 11 points when a slide is as wide as a phone. */
text { font: 36px 'Nunito Sans'; fill: var(--text); }
.title { font: 96px Fredoka; }
.heading { font: 64px Fredoka; }
.figure { font: 52px Fredoka; }
.middle { text-anchor: middle; }
.end { text-anchor: end; }

.primary { fill: var(--primary); }
.secondary { fill: var(--secondary); }
.tint { fill: var(--tint); }
.shade { fill: var(--shade); }
.accent { fill: url(#accent); }
.halo { fill: var(--tint); opacity: 0.09; }

.line { fill: none; stroke: var(--text); stroke-width: 8; stroke-linecap: round; stroke-linejoin: round; }
.line.primary { stroke: var(--primary); }
.line.secondary { stroke: var(--secondary); }
.line.tint { stroke: var(--tint); }
.line.shade { stroke: var(--shade); }
.line.thick { stroke-width: 16; }
.line.thin { stroke-width: 3; opacity: 0.45; }
.line.dotted { stroke-dasharray: 1 20; }
.arrow { marker-end: url(#arrowhead); }
#arrowhead path { fill: context-stroke; }
