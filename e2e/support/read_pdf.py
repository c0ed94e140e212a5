"""Prints, as JSON, the text of each page of a PDF and the size of each of its images."""

import json
import sys

from pypdf import PdfReader

pages = [
    {
        "text": " ".join(page.extract_text().split()),
        "imageSizes": [image.image.size for image in page.images],
    }
    for page in PdfReader(sys.argv[1]).pages
]
print(json.dumps(pages))
