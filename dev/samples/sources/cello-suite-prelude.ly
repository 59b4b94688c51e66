\version "2.24.0"
\include "style.ily"

\header {
  title = "Suite No. 1 in G major"
  subtitle = "Prélude"
  composer = "Johann Sebastian Bach (1685–1750)"
  opus = "BWV 1007"
}
\paper { page-count = 2 system-count = 20 indent = 22\mm }

\new Staff \with { instrumentName = "Violoncello" } {
  \clef bass \key g \major
  \repeat unfold 2 { g,16( d b) a b d b d } |
  \repeat unfold 2 { g,( e c') b c' e c' e } |
  \repeat unfold 2 { g,( fis c') b c' fis c' fis } |
  g,( g b) a b g b g g,( g b) a b g b fis |
  g,( e b) a b g fis g e g fis g b, d cis b, |
  \repeat unfold 2 { cis( g a) g a g a g } |
  fis( a d') cis' d' a g a fis a g a d fis e d |
  \repeat unfold 2 { e,( b, g) fis g b, g b, } |
  e,( cis d) e d cis b, a, g( fis e) d' cis' b a g |
  fis( e d) d' a d' fis a d( e fis) a g fis e d |
  gis d( f e) f d gis d b d( f e) f d gis d |
  c( e a) b c' a e d c( e a) b c' a fis e |
  \repeat unfold 2 { dis( fis dis) fis a fis a fis } |
  g( fis e) g fis g a fis g fis e d c b, a, g, |
  \repeat unfold 2 { fis,( c d) c d c d c } |
  \repeat unfold 2 { g,( b, f) e f b, f b, } |
  \repeat unfold 2 { g,( c e) d e c e c } |
  \repeat unfold 2 { g,( fis c') b c' fis c' fis } |
  g,( d b) a b g fis e d c b, a, g, fis, e, d, |
  \repeat unfold 2 { cis,( a, e) fis g e fis g } |
  \repeat unfold 2 { c,( a, d) e fis d e fis } |
  c,( a, d) fis a cis' d'8~\fermata d'16 a, b, c d e fis g |
  a( fis d) e fis g a b c'( a fis) g a b c' d' |
  ees'( d' cis' d') d'( c' b c') c'( a fis) e d a, b, c |
  d,( a, d) fis a b c' a b( g d) c b, g, a, b, |
  d,( g, b,) d g a b g cis'( bes a bes) bes( a gis a) |
  a( g fis g) g( e cis) b, a,( cis e) g a cis' d' cis' |
  d'( a fis) e fis a d fis a, d cis b, a, g, fis, e, |
  d,8 c'16( b a g fis e) d c'( b a g fis e d) |
  c b( a g fis e d c) b, a( g fis e d c b,) |
  a, g( fis e) fis a d a e a fis a g a e a |
  \repeat unfold 2 { fis a d a g a e a } |
  fis a d a e a fis a g a a a b a d a |
  a a b a c' a d a b a c' a d' a b a |
  c' a b a c' a a a b a a a b a g a |
  a a g a a a fis a g a fis a g a e a |
  fis a d e f d fis d g d gis d a d bes d |
  b d c' d cis' d d' d ees' d e' d f' d fis' d |
  \repeat unfold 2 { g'( b d) b g' b g' b } |
  \repeat unfold 2 { g'( a d) a g' a g' a } |
  \repeat unfold 2 { fis'( c' d) c' fis' c' fis' c' } |
  <g, b g'>1\fermata \bar "|."
}
