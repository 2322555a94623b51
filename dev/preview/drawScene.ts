const SCENE_COLORS = ['#5B7C8D', '#7D8B6A', '#8D7463'];

/** Draws the picture that the preview's camera sees: a fridge with a torn door seal. */
export function drawScene(canvas: HTMLCanvasElement, variantIndex: number, isLit: boolean): void {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  const drawBox = (color: string, x: number, y: number, width: number, height: number) => {
    context.fillStyle = color;
    context.fillRect(x, y, width, height);
  };
  context.resetTransform();
  context.scale(canvas.width / 30, canvas.height / 40);
  drawBox(SCENE_COLORS[variantIndex % SCENE_COLORS.length] ?? 'grey', 0, 0, 30, 40);
  drawBox('#3A3F44', 0, 33, 30, 7);
  drawBox('#E4E8EB', 6, 5, 18, 30);
  drawBox('#22282D', 7.5, 9, 15, 24);
  drawBox('#A9D3E2', 8.2, 9.7, 13.6, 22.6);
  drawBox('#C8161D', 17, 6.2, 5, 1.6);
  for (const shelfY of [15, 21, 27]) {
    drawBox('#F4F7F8', 8.2, shelfY, 13.6, 0.5);
    for (const boxX of [9.2, 12.4, 15.6, 18.8]) {
      drawBox((boxX + shelfY) % 2 > 1 ? '#FFFFFF' : '#F2C200', boxX, shelfY - 3, 2.2, 3);
    }
  }
  drawBox('#22282D', 22.5, 22, 2.5, 0.7);
  drawBox('#22282D', 24.3, 22, 0.7, 7);
  if (isLit) drawBox('#FFFFFF40', 0, 0, 30, 40);
}
