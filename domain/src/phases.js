/** The phase that something made now is tagged with. After the handover it is still renovation. */
export const phaseKindOf = ({ currentPhase }) =>
  currentPhase === 'design' ? 'design' : 'renovation';
