import type { Material } from './model-types';

export const materials = {
  tankPaint: { color: '#B5C0C8', gloss: 0.55, finish: 'paint' },
  darkPaint: { color: '#59656F', gloss: 0.45, finish: 'paint' },
  black: { color: '#1B2026', gloss: 0.4, finish: 'paint' },
  white: { color: '#E8EBEC', gloss: 0.5, finish: 'paint' },
  red: { color: '#D23B2E', gloss: 0.55, finish: 'paint' },
  yellow: { color: '#F2B824', gloss: 0.5, finish: 'paint' },
  blue: { color: '#2F6FA3', gloss: 0.5, finish: 'paint' },
  steel: { color: '#AAB5BE', gloss: 0.4, finish: 'galvanized' },
  aluminum: { color: '#CDD3D9', gloss: 0.75, finish: 'metal' },
  wire: { color: '#B8C0C8', gloss: 0.55, finish: 'metal' },
  copper: { color: '#B87345', gloss: 0.8, finish: 'metal' },
  porcelain: { color: '#6C3F26', gloss: 1, finish: 'paint' },
  polymer: { color: '#8597A8', gloss: 0.6, finish: 'paint' },
  glass: { color: '#7CC9BC', gloss: 1, finish: 'paint' },
  reactorCoating: { color: '#6F9088', gloss: 0.45, finish: 'paint' },
  concrete: { color: '#979895', gloss: 0.1, finish: 'concrete' },
  wood: { color: '#8A5A34', gloss: 0.15, finish: 'wood' },
  redLamp: { color: '#FF4A3D', gloss: 0.8, finish: 'emissive' },
  greenLamp: { color: '#35D07F', gloss: 0.8, finish: 'emissive' },
  amberLamp: { color: '#FFB020', gloss: 0.8, finish: 'emissive' },
} satisfies Record<string, Material>;
