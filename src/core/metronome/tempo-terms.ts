/** Each term applies from its `minimumBpm` up to that of the next. */
const TEMPO_TERMS = [
  { minimumBpm: 40, term: "Largo" },
  { minimumBpm: 60, term: "Larghetto" },
  { minimumBpm: 66, term: "Adagio" },
  { minimumBpm: 76, term: "Andante" },
  { minimumBpm: 108, term: "Moderato" },
  { minimumBpm: 120, term: "Allegro" },
  { minimumBpm: 156, term: "Vivace" },
  { minimumBpm: 176, term: "Presto" },
  { minimumBpm: 200, term: "Prestissimo" },
] as const;

/** `pulseBpm` is the rate that a conductor beats: in a compound meter, that of the dotted quarter. */
export function getTempoTerm(pulseBpm: number): string {
  return TEMPO_TERMS.findLast(({ minimumBpm }) => pulseBpm >= minimumBpm)?.term ?? "Grave";
}
