import type {FormFilePart} from '../types/Adapters';

// The preview is checked against the DOM's types, which lack React Native's file part.
declare global {
  interface FormData {
    append(name: string, value: FormFilePart): void;
  }
}
