// The tank is long along Z. The 230 kV side faces -X, the tap changer +Z and the conservator -Z.

export const PAD_TOP_Y = 0.45;
export const PAD_HALF_X = 2.3;
export const TANK = { halfX: 1.45, halfZ: 3.2, bottomY: 0.7, topY: 4.5 };
export const COVER_THICKNESS = 0.08;
export const COVER_OVERHANG = 0.17;
export const COVER_TOP_Y = TANK.topY + COVER_THICKNESS;
/** How far the stiffeners stand out from the tank wall. */
export const STIFFENER_DEPTH = 0.14;
export const END_STIFFENER_Z = 2.85;
/** Where the ground conductor of the neutral and the 34.5 kV arresters descends, off the +X wall. */
export const GROUND_DOWNLEAD = { x: TANK.halfX + 0.26, z: TANK.halfZ - 0.1 };
