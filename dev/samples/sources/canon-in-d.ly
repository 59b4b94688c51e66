\version "2.24.0"
\include "style.ily"

\header {
  title = "Canon in D major"
  subtitle = "for three violins and basso continuo"
  composer = "Johann Pachelbel (1653–1706)"
}
\paper { indent = 22\mm short-indent = 8\mm }
#(set-global-staff-size 17)

%% Bars 3 to 52 of the first violin. The second and third follow, two bars apart.
canon = {
  fis''4 e'' d'' cis'' | b' a' b' cis'' | d'' cis'' b' a' | g' fis' g' e' |
  d'8 fis' a' g' fis' d' fis' e' | d' b d' a' g' b' a' g' |
  fis' d' e' cis'' d'' fis'' a'' a' | b' g' a' fis' d' d'' d''8. cis''16 |
  d''16 cis'' d'' d' cis' a' e' fis' d' d'' cis'' b' cis'' fis'' a'' b'' |
  g'' fis'' e'' g'' fis'' e'' d'' cis'' b' a' g' fis' e' g' fis' e' |
  d' e' fis' g' a' e' a' g' fis' b' a' g' a' g' fis' e' |
  d' b b' cis'' d'' cis'' b' a' g' fis' e' b' a' b' a' g' |
  fis'8 fis'' e''4 r8 d'' fis''4 | b'' a'' b'' cis''' |
  d'''8 d'' cis''4 r8 b' d''4 | d''4. d''8 d'' g'' e'' a'' |
  a''16 fis''32 g'' a''16 fis''32 g'' a'' a' b' cis'' d'' e'' fis'' g''
  fis''16 d''32 e'' fis''16 fis'32 g' a' b' a' g' a' fis' g' a' |
  g'16 b'32 a' g'16 fis'32 e' fis' e' d' e' fis' g' a' b'
  g'16 b'32 a' b'16 cis''32 d'' a' b' cis'' d'' e'' fis'' g'' a'' |
  fis''16 d''32 e'' fis''16 e''32 d'' e'' cis'' d'' e'' fis'' e'' d'' cis''
  d''16 b'32 cis'' d''16 d'32 e' fis' g' fis' e' fis' d'' cis'' d'' |
  b'16 d''32 cis'' b'16 a'32 g' a' g' fis' g' a' b' cis'' d''
  b'16 d''32 cis'' d''16 cis''32 b' cis'' d'' e'' d'' cis'' d'' b' cis'' |
  d''8 r cis'' r b' r d'' r | d' r d' r d' r e' r |
  r a' r a' r fis' r a' | r g' r fis' r g' r e'' |
  fis''16 fis' g' fis' e' e'' fis'' e'' d'' fis' d' b' a' a g a |
  b b' cis'' b' a' a g a b b' a' b' cis'' cis' b cis' |
  d' d'' e'' d'' cis'' cis' d' cis' b b' a' b' cis'' cis' fis' e' |
  d' d'' e'' g'' fis'' fis' a' fis'' d'' g'' fis'' g'' e'' a' g' a' |
  fis' a' a' a' a' a' a' a' fis' fis' fis' fis' fis' fis' a' a' |
  g' g' g' d'' d'' d'' d'' d'' d'' d'' b' b' a' a' e'' cis'' |
  a' fis'' fis'' fis'' e'' e'' e'' e'' d'' d'' d'' d'' a'' a'' a'' a'' |
  b'' b'' b'' b'' a'' a'' a'' a'' b'' b'' b'' b'' cis''' cis'' cis'' cis'' |
  d''16 d'32 e' fis'16 d' cis' cis''32 d'' e''16 cis'' b' b32 cis' d'16 b cis' a'32 g' fis'16 e' |
  d' g'32 fis' e'16 g' fis' d'32 e' fis'16 a' g' b'32 a' g'16 fis' e' a'32 g' fis'16 e' |
  fis' d''32 cis'' d''16 fis' a' a'32 b' cis''16 a' fis' d''32 e'' fis''16 d'' fis'' fis''32 e'' d''16 cis'' |
  b' b'32 a' b'16 cis'' d'' fis''32 e'' d''16 fis'' g'' d''32 cis'' b'16 b' a' e' a' a' |
  a'4. a'8 d'4. a'8 | g'4 a' g'8 d' d'8. cis'16 |
  d'8 d'' cis''4 b' a' | d'8. e'16 fis'4 b' e'8. e'16 |
  fis'8. fis''16 fis'' g'' fis'' e'' d''8. d''16 d'' e'' d'' cis'' | b'4 d'' d''16 c'' b' c'' a'8. a'16 |
  a'8. a''16 a'' b'' a'' g'' fis''8. fis''16 fis'' g'' fis'' e'' | d'' c'' b' c'' a'8. a'16 g'8 d'' cis''8. cis''16 |
  d''8 d''4 cis'' b' a'8~ | a' g'4 fis'8~ fis'8. e'16 e'4 |
  fis'8 fis''4 e''8 d'' d'''4 c'''8 | b''4 d'''8 a'' b''4 a'' |
  a''4 a'8. g'16 fis'4 fis''8. e''16 | d''4. d''8 d''4 cis'' |
}
octaves = { d''8 d' cis' cis'' b' b a a' | g' g'' fis'' fis' e' b' e' e'' | }

violinOne = {
  R1*2 \canon \octaves
  fis''8 fis' e' e'' d'' d' cis' cis'' | b' b'' a'' a' g'8. e''16 a'8 a' | a'4 r r2
}
violinTwo = { R1*4 \canon \octaves fis''4 r r2 }
violinThree = { R1*6 \canon d''4 r r2 }
continuo = { \clef bass \repeat unfold 28 { d4 a, b, fis, | g, d, g, a, | } d4 r r2 }

structure = {
  \key d \major \tempo "Andante"
  s1*10 \mark \default s1*8 \mark \default s1*8 \mark \default s1*12 \mark \default s1*8 \mark \default s1*11
  \bar "|."
}

\bookpart {
  \tocItem \markup "Score"
  \new StaffGroup <<
    \new Staff \with { instrumentName = "Violin I" shortInstrumentName = "I" } << \structure \violinOne >>
    \new Staff \with { instrumentName = "Violin II" shortInstrumentName = "II" } << \structure \violinTwo >>
    \new Staff \with { instrumentName = "Violin III" shortInstrumentName = "III" } << \structure \violinThree >>
    \new Staff \with { instrumentName = "Continuo" shortInstrumentName = "B.c." } << \structure \continuo >>
  >>
}
\bookpart {
  \paper { page-count = 2 short-indent = 0 }
  \tocItem \markup "Violin I"
  \new Staff \with { instrumentName = "Violin I" } \compressMMRests << \structure \violinOne >>
}
\bookpart {
  \paper { page-count = 2 short-indent = 0 }
  \tocItem \markup "Violin II"
  \new Staff \with { instrumentName = "Violin II" } \compressMMRests << \structure \violinTwo >>
}
\bookpart {
  \paper { page-count = 2 short-indent = 0 }
  \tocItem \markup "Violin III"
  \new Staff \with { instrumentName = "Violin III" } \compressMMRests << \structure \violinThree >>
}

%% Turns the \tocItem entries into a PDF outline without printing a table of contents.
\paper { label-alist-table = #(toc-items) }
