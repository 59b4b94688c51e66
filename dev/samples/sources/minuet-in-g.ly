\version "2.24.0"
\include "style.ily"

\header {
  title = "Minuet in G major"
  subtitle = "Notebook for Anna Magdalena Bach"
  composer = "Christian Petzold (1677–1733)"
  opus = "BWV Anh. 114"
}
\paper { page-count = 1 system-count = 6 }

opening = {
  d''4 g'8 a' b' c'' | d''4 g' g' | e''\mordent c''8 d'' e'' fis'' | g''4 g' g' |
  c''\mordent d''8 c'' b' a' | b'4 c''8 b' a' g' |
}

\new PianoStaff \with { instrumentName = "Piano" } <<
  \new Staff {
    \key g \major \time 3/4
    \repeat volta 2 {
      \opening fis'4 g'8 a' b' g' | \grace b'8 a'2. |
      \opening a'4 b'8 a' g' fis' | g'2. |
    }
    \repeat volta 2 {
      b''4 g''8 a'' b'' g'' | a''4 d''8 e'' fis'' d'' | g''4 e''8 fis'' g'' d'' | cis''4 b'8 cis'' a'4 |
      a'8 b' cis'' d'' e'' fis'' | g''4 fis'' e'' | fis'' a' cis'' | d''2. |
      d''4 g'8 fis' g'4 | e'' g'8 fis' g'4 | d'' c'' b' | a'8 g' fis' g' a'4 |
      d'8 e' fis' g' a' b' | c''4 b'\prall a' | b'8 d'' g'4 fis' | <b d' g'>2. |
    }
  }
  \new Staff {
    \clef bass \key g \major
    <g b d'>2 a4 | b2. | c' | b | a | g | d'4 b g | d' d8 c' b a |
    b2 a4 | g b g | c'2. | b4 c'8 b a g | a2 fis4 | g2 b4 | c' d' d | g2 g,4 |
    g2. | fis | e4 g e | a2 a,4 | a2. | b4 d' cis' | d' fis a | d' d c' |
    << { r4 d'2 | r4 e'2 } \\ { b2 b4 | c'2 c'4 } >> | b4 a g | d'2 r4 |
    << { r4 r fis } \\ d2. >> | e4 g fis | g b, d | g d g, |
  }
>>
