category: emergency
images: [first-aid.svg]
sourceName: Polizei Berlin
sourceUrl: https://www.berlin.de/polizei/service/so-erreichen-sie-uns/notruf/
publishedAt: 2027-01-10
