import type { Material } from '../model-types';

export const interiorMaterials = {
  cabinet: { color: '#8393A6', gloss: 0.35, finish: 'paint' },
  blankingPlate: { color: '#93A2B3', gloss: 0.3, finish: 'paint' },
  panel: { color: '#B4BCC1', gloss: 0.3, finish: 'paint' },
  charcoal: { color: '#30373F', gloss: 0.35, finish: 'paint' },
  ivory: { color: '#BDBAB0', gloss: 0.35, finish: 'paint' },
  relayBlue: { color: '#194679', gloss: 0.4, finish: 'paint' },
  relayTeal: { color: '#25606B', gloss: 0.4, finish: 'paint' },
  orange: { color: '#F07D1E', gloss: 0.3, finish: 'paint' },
  unlitRedLens: { color: '#5E1F1B', gloss: 0.8, finish: 'paint' },
  unlitGreenLens: { color: '#1A4630', gloss: 0.8, finish: 'paint' },
  greenBacklight: { color: '#AED18A', gloss: 0.5, finish: 'emissive' },
  blueBacklight: { color: '#B9DDF0', gloss: 0.5, finish: 'emissive' },
  darkScreen: { color: '#0B1622', gloss: 0.5, finish: 'emissive' },
  screenHeader: { color: '#27496B', gloss: 0.5, finish: 'emissive' },
  cyanTrace: { color: '#3DD6F5', gloss: 0.5, finish: 'emissive' },
} satisfies Record<string, Material>;
