const SKY_COLORS = ['#9CC7EC', '#B9D3E6', '#87B7E4'];

/** Draws a building site that fills `canvas`. Each `sceneIndex` gives another building. */
export function drawBuildingSite(canvas, sceneIndex) {
  const context = canvas.getContext('2d');
  const floorCount = 2 + ((sceneIndex + 1) % 3);
  const groundY = 78;
  const roofY = groundY - floorCount * 13;

  function fillRect(color, x, y, width, height) {
    context.fillStyle = color;
    context.fillRect(x, y, width, height);
  }

  // The scene is 100 units wide and 100 high.
  context.setTransform(canvas.width / 100, 0, 0, canvas.height / 100, 0, 0);
  const sky = context.createLinearGradient(0, 0, 0, groundY);
  sky.addColorStop(0, SKY_COLORS[sceneIndex % SKY_COLORS.length]);
  sky.addColorStop(1, '#EAF2F8');
  fillRect(sky, 0, 0, 100, groundY);
  fillRect('#C3CFD9', 0, 58, 14, 20);
  fillRect('#B5C3CF', 68, 62, 32, 16);
  fillRect('#B39A74', 0, groundY, 100, 22);

  fillRect('#9097A0', 16, roofY, 50, groundY - roofY);
  for (let y = roofY; y < groundY; y += 13) {
    fillRect('#B4BAC2', 14, y, 54, 1.6);
    [20, 35, 50].forEach(x => fillRect('#464D57', x, y + 4, 11, 7));
  }
  for (let x = 18; x < 66; x += 5) {
    fillRect('#6B4A3A', x, roofY - 4, 0.4, 4);
  }

  fillRect('#E0A21B', 80, 9, 2.2, groundY - 9);
  fillRect('#E0A21B', 36, 12, 58, 1.4);
  fillRect('#5B6066', 88, 13.4, 5, 3);
  fillRect('#3A3F46', 44, 13.4, 0.3, 5);
  fillRect('#A5502F', 40, 18.4, 8, 1.6);

  for (let x = 0; x < 100; x += 10) {
    fillRect(x % 20 === 0 ? '#D6452F' : '#F5F5F5', x, 82, 10, 2.4);
    fillRect('#4A4F57', x + 4.6, 84.4, 0.8, 5);
  }
}
