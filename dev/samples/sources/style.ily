\version "2.24.0"
\pointAndClickOff

\paper {
  #(set-paper-size "a4")
  top-margin = 14\mm
  bottom-margin = 14\mm
  left-margin = 16\mm
  right-margin = 16\mm
  ragged-bottom = ##f
  ragged-last-bottom = ##f
  markup-system-spacing.padding = 3
  last-bottom-spacing.padding = 4
}

\header { tagline = ##f }
