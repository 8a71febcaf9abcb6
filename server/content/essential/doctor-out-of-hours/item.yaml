category: health
images: [night-doctor.svg]
sourceName: 116117 Patientenservice
sourceUrl: https://www.116117.de
publishedAt: 2027-01-10
