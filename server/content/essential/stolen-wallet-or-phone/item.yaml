category: lost_property
images: [public-safety.svg]
sourceName: Sperr-Notruf 116 116
sourceUrl: https://www.sperr-notruf.de/
publishedAt: 2027-01-10
