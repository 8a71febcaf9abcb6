category: history
era: reunification
year: 1995
linkedPlaceIds: [reichstag]
images: [wrapped-reichstag.svg, reichstag.svg]
sourceName: German History in Documents and Images
sourceUrl: https://germanhistorydocs.org/en/a-new-germany-1990-2023/artist-christo-in-front-of-the-wrapped-reichstag-june-25-1995
publishedAt: 2027-01-10
