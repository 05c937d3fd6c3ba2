/** A write that the farm's rules refuse. The catalogues hold a sentence for each `reason`. */
export class FarmError extends Error {
  constructor(
    readonly reason: 'duplicate_tag' | 'duplicate_group_name',
    readonly value: string,
  ) {
    super(`Cannot save "${value}": reason=${reason}`);
    this.name = 'FarmError';
  }
}
