category: everyday
images: [red-town-hall.svg]
sourceName: Service-Portal Berlin
sourceUrl: https://service.berlin.de/dienstleistung/120686/
publishedAt: 2027-01-10
