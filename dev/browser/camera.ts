const BUTTON_STYLE =
  'flex: 1; min-height: 52px; border: 0; border-radius: 4px; font: 600 18px sans-serif';

const VIEWFINDER_CONTROLS = `
  <form method="dialog" style="display: flex; gap: 8px; margin-top: 8px">
    <button style="${BUTTON_STYLE}">Cancel</button>
    <button style="${BUTTON_STYLE}; background: #FFC72C" value="capture">Take photo</button>
  </form>`;

/** Shows a viewfinder. Resolves to null on cancel, and rejects as `getUserMedia` does. */
export async function captureCameraFrame(): Promise<ImageBitmap | null> {
  const stream = await navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1920 },
  });
  const video = Object.assign(document.createElement('video'), {
    srcObject: stream,
    muted: true,
    playsInline: true,
  });
  video.style.cssText = 'width: 100%; aspect-ratio: 16 / 9; object-fit: cover';
  const dialog = Object.assign(document.createElement('dialog'), {
    ariaLabel: 'Viewfinder',
    innerHTML: VIEWFINDER_CONTROLS,
  });
  dialog.style.cssText = 'width: 420px; border: 0; background: #000';
  dialog.prepend(video);
  document.body.append(dialog);
  try {
    await video.play();
    dialog.showModal();
    await new Promise((resolve) => dialog.addEventListener('close', resolve));
    return dialog.returnValue === 'capture' ? await createImageBitmap(video) : null;
  } finally {
    for (const track of stream.getTracks()) track.stop();
    dialog.remove();
  }
}
