\version "2.24.0"
\include "style.ily"

\header {
  title = "Greensleeves"
  composer = "Traditional English (16th century)"
}
\paper { page-count = 1 indent = 0 }
#(set-global-staff-size 21)

<<
  \new ChordNames \chordmode {
    s4 |
    e2.:m g d b:m e:m c b b |
    e:m g d b:m c b e:m e:m |
    g g d b:m e:m c b b |
    g g d b:m c b e:m s2
  }
  \new Staff {
    \key e \minor \time 3/4 \tempo "Gently" 4 = 108 \partial 4 e'4 |
    g'2 a'4 | b'4.( cis''8) b'4 | a'2 fis'4 | d'4.( e'8) fis'4 | \break
    g'2 e'4 | e'4.( dis'8) e'4 | fis'2 dis'4 | b2 e'4 | \break
    g'2 a'4 | b'4.( cis''8) b'4 | a'2 fis'4 | d'4.( e'8) fis'4 | \break
    g'4.( fis'8) e'4 | dis'4.( cis'8) dis'4 | e'2 e'4 | e'2. \bar "||" \break
    \sectionLabel "Chorus"
    d''2. | d''4.( cis''8) b'4 | a'2 fis'4 | d'4.( e'8 fis'4) | \break
    g'2( e'4) | e'4.( dis'8) e'4 | fis'2 dis'4 | b2. | \break
    d''2. | d''4. cis''8 b'4 | a'2 fis'4 | d'4.( e'8) fis'4 | \break
    g'4. fis'8 e'4 | dis'4.( cis'8) dis'4 | e'2. | e'2 \bar "|."
  }
  \addlyrics {
    A -- las, my love, __ you do me wrong __ to cast me off __ dis -- cour -- teous -- ly,
    and I have lov -- ed you so long, __ de -- light -- ing in __ your com -- pa -- ny.
    Green -- sleeves __ was all my joy, __ Green -- sleeves __ was my de -- light,
    Green -- sleeves was my heart of gold, __ and who but my La -- dy Green -- sleeves?
  }
>>
