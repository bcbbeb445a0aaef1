/** Returns the route of a component's full-screen card, with `deviceTag` as its selected device. */
export function getCardHref(componentId: string, deviceTag?: string): string {
  return `/components/${componentId}${deviceTag ? `?deviceTag=${deviceTag}` : ''}`;
}
