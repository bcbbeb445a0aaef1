// The tank is long along Z. The 230 kV side faces -X, the tap changer +Z and the conservator -Z.

export const PAD_TOP_Y = 0.45;
export const PAD_HALF_X = 2.3;
export const TANK = { halfX: 1.45, halfZ: 3.2, bottomY: 0.7, topY: 4.5 };
export const COVER_TOP_Y = TANK.topY + 0.08;
/** How far the stiffeners stand out from the tank wall. */
export const STIFFENER_DEPTH = 0.14;
