export const isMouse = ({ nativeEvent }: { nativeEvent: object }) =>
  'type' in nativeEvent && nativeEvent.type === 'mousemove';

// Otherwise the browser scrolls or selects text in place of dragging.
export const handleStyle = { touchAction: 'none', userSelect: 'none', cursor: 'grab' };
export const bodyStyle = { userSelect: 'none' };
