export const WIDE_LOGO_SIZE = {width: 512, height: 96};
export const TALL_LOGO_SIZE = {width: 170, height: 512};

/** Resolves to the data: URI of a logo of this size. Its circle shows any distortion. */
export const drawLogo = (page, size) =>
  page.evaluate(({width, height}) => {
    const canvas = Object.assign(document.createElement('canvas'), {width, height});
    const context = canvas.getContext('2d');
    context.fillStyle = 'firebrick';
    context.arc(width / 2, height / 2, Math.min(width, height) / 3, 0, 2 * Math.PI);
    context.roundRect(0, 0, width, height, 16);
    context.fill('evenodd');
    return canvas.toDataURL();
  }, size);
