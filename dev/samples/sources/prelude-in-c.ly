\version "2.24.0"
\include "style.ily"

\header {
  title = "Prelude in C major"
  subtitle = "The Well-Tempered Clavier, Book I"
  composer = "Johann Sebastian Bach (1685–1750)"
  opus = "BWV 846"
}
\paper { page-count = 2 systems-per-page = 6 }
#(set-global-staff-size 18)

%% The five notes of each of the first 32 bars.
chordSequence = {
  <c' e' g' c'' e''> <c' d' a' d'' f''> <b d' g' d'' f''> <c' e' g' c'' e''>
  <c' e' a' e'' a''> <c' d' fis' a' d''> <b d' g' d'' g''> <b c' e' g' c''>
  <a c' e' g' c''> <d a d' fis' c''> <g b d' g' b'> <g bes e' g' cis''>
  <f a d' a' d''> <f aes d' f' b'> <e g c' g' c''> <e f a c' f'>
  <d f a c' f'> <g, d g b f'> <c e g c' e'> <c g bes c' e'>
  <f, f a c' e'> <fis, c a c' ees'> <aes, f b c' d'> <g, f g b d'>
  <g, e g c' e'> <g, d g c' f'> <g, d g b f'> <g, ees a c' fis'>
  <g, e g c' g'> <g, d g c' f'> <g, d g b f'> <c, c g bes e'>
}

#(define (arpeggiate createHalfBar)
   (make-sequential-music
     (map (lambda (chord) #{ \repeat unfold 2 $(apply createHalfBar (event-chord-pitches chord)) #})
          (ly:music-property chordSequence 'elements))))

\new PianoStaff \with { instrumentName = "Piano" } <<
  \new Staff {
    #(arpeggiate (lambda (bass tenor low middle high) #{ r8 $low 16 $middle $high $low $middle $high #}))
    \clef bass r8 f16 a c' f' c' a c' a f a f d f d |
    \clef treble r8 g'16 b' d'' f'' d'' b' d'' b' g' b' d' f' e' d' |
    <e' g' c''>1\fermata \bar "|."
  }
  \new Staff <<
    \clef bass
    \new Voice {
      \voiceOne
      #(arpeggiate (lambda (bass tenor . rest) #{ r16 $tenor 8.~ 4 #}))
      r16 c8.~ c4~ c2 | r16 b,8.~ b,4~ b,2 | c1
    }
    \new Voice {
      \voiceTwo
      #(arpeggiate (lambda (bass . rest) #{ $bass 2 #}))
      c,2 c, | c, c, | c,1
    }
  >>
>>
