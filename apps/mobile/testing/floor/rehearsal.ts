export function rehearse(): void {}

export { rehearse as useRehearsal };
