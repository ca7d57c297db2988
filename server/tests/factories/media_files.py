from io import BytesIO

import av
from PIL import Image


def build_image(*, size=(80, 60), image_format="JPEG", exif_tags=None):
    exif = Image.Exif()
    exif.update(exif_tags or {})
    output = BytesIO()
    Image.new("RGB", size, "navy").save(output, image_format, exif=exif)
    return output.getvalue()


def build_video(*, duration_seconds=2, codec="h264", rotation_degrees=0, metadata=None):
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        container.metadata.update(metadata or {})
        stream = container.add_stream(codec, rate=1, width=64, height=48)
        stream.set_display_rotation(rotation_degrees)
        for _ in range(duration_seconds):
            container.mux(stream.encode(av.VideoFrame.from_image(Image.new("RGB", (64, 48), "navy"))))
        container.mux(stream.encode())
    return output.getvalue()


def pad_video(video, *, size_bytes):
    """Append an MP4 `free` box, which keeps the file valid."""
    box_size = size_bytes - len(video)
    return video + (box_size.to_bytes(4) + b"free").ljust(box_size, b"\0")
