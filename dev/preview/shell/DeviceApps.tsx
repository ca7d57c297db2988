import type { ReactNode } from 'react';

import { useDeviceState } from '../deviceState';
import { useDocumentRequest } from '../fakes/documentPicker';

const SAMPLE_PATTERNS = { photoCamera: /\.jpg$/, videoCamera: /\.mp4$/, gallery: /\.(jpg|mp4)$/ };

function showModal(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

function DeviceDialog({ title, onClose, children }: { title: string; onClose(): void; children: ReactNode }) {
  return (
    <dialog ref={showModal} className="device-app" aria-label={title} onCancel={onClose}>
      <h2>{title}</h2>
      {children}
    </dialog>
  );
}

export function ExternalAppDialog() {
  const externalApp = useDeviceState(state => state.externalApp);
  const returnToApp = () => useDeviceState.setState({ externalApp: null });
  return (
    externalApp && (
      <DeviceDialog title={externalApp.name} onClose={returnToApp}>
        <p>{externalApp.detail}</p>
        <button onClick={returnToApp}>Return to Scrapline</button>
      </DeviceDialog>
    )
  );
}

export function CameraDialog({ sampleFileNames }: { sampleFileNames: string[] }) {
  const mediaRequest = useDeviceState(state => state.mediaRequest);
  if (!mediaRequest) {
    return null;
  }
  const { source, resolve } = mediaRequest;
  const pickSample = async (url: string) => resolve([await (await fetch(url)).blob()]);

  return (
    <DeviceDialog title={source === 'gallery' ? 'Gallery' : 'Camera'} onClose={() => resolve([])}>
      <div className="actions">
        <label className="file-button">
          Choose from disk
          <input
            hidden
            multiple
            type="file"
            accept="image/*,video/*"
            onChange={({ target }) => resolve([...(target.files ?? [])])}
          />
        </label>
        <button onClick={() => resolve([])}>Cancel</button>
      </div>
      <div className="samples">
        {sampleFileNames
          .filter(fileName => SAMPLE_PATTERNS[source].test(fileName))
          .map(fileName => (
            <button key={fileName} aria-label={fileName} onClick={() => pickSample(`/samples/${fileName}`)}>
              {fileName.endsWith('.mp4') ? (
                <video src={`/samples/${fileName}`} autoPlay loop muted />
              ) : (
                <img src={`/samples/${fileName}`} alt="" />
              )}
            </button>
          ))}
      </div>
    </DeviceDialog>
  );
}

export function FilesDialog({ sampleFileNames }: { sampleFileNames: string[] }) {
  const resolve = useDocumentRequest(state => state.resolve);
  if (!resolve) {
    return null;
  }
  const pickSample = async (fileName: string) =>
    resolve(new File([await (await fetch(`/samples/${fileName}`)).blob()], fileName));

  return (
    <DeviceDialog title="Files" onClose={() => resolve(null)}>
      <div className="actions">
        <label className="file-button">
          Choose from disk
          <input hidden type="file" onChange={({ target }) => resolve(target.files?.[0] ?? null)} />
        </label>
        <button onClick={() => resolve(null)}>Cancel</button>
      </div>
      {sampleFileNames
        .filter(fileName => /\.(csv|pdf)$/.test(fileName))
        .map(fileName => (
          <button key={fileName} onClick={() => pickSample(fileName)}>
            {fileName}
          </button>
        ))}
    </DeviceDialog>
  );
}
