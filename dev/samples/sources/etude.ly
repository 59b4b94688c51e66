\version "2.24.0"
\include "style.ily"

\header {
  title = "Etude"
  subtitle = "The Virtuoso Pianist, Nos. 1–3"
  composer = "Charles-Louis Hanon (1819–1900)"
}
\paper { page-count = 3 systems-per-page = 6 }

%% Repeats a one-bar figure on each scale degree from `first` to `last`, where 0 is the figure itself.
sequence = #(define-music-function (first last figure) (integer? integer? ly:music?)
  (make-sequential-music
    (map (lambda (degree)
           #{ \modalTranspose c' #(ly:make-pitch 0 degree) { c d e f g a b } $figure #})
         (iota (1+ (abs (- last first))) first (if (< first last) 1 -1)))))

exercise = #(define-scheme-function (name rising falling lastDegree) (string? ly:music? ly:music? integer?)
  #{
    \score {
      \new PianoStaff \with { instrumentName = \markup \huge \bold #name } <<
        \new Staff {
          \time 2/4 \tempo 4 = 60 - 108 \clef bass
          \repeat volta 2 {
            << \sequence 0 4 #rising s2\mf >> \clef treble \sequence 5 13 #rising
            \sequence 14 5 #falling \clef bass \sequence 4 #lastDegree #falling
          }
          c2 \bar "|."
        }
        \new Staff \transpose c c, { \clef bass \sequence 0 13 #rising \sequence 14 #lastDegree #falling c2 }
      >>
    }
  #})

\exercise "1." { c16 e f g a g f e } { g16 e d c b, c d e } 0
\pageBreak
\exercise "2." { c16 e a g f g f e } { g16 d b, c d c d e } 1
\pageBreak
\exercise "3." { c16 e a g f e f g } { g16 d b, c d e d c } 1
