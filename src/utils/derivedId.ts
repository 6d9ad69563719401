import { v5 } from 'uuid';

const COBBLEWATT_NAMESPACE = '6f0c5a3e-1d7b-4c52-9b1e-c0bb1e3a7701';

/** A UUID that every device, on every run, derives alike from the same name. */
export const derivedId = (name: string): string => v5(name, COBBLEWATT_NAMESPACE);
