category: history
era: reunification
year: 1991
linkedPlaceIds: [tresor, humboldt-forum]
images: [techno-vault.svg]
sourceName: Stadtmuseum Berlin
sourceUrl: https://www.stadtmuseum.de/en/article/the-door-of-the-techno-club-tresor
sources:
  - name: Tresor Berlin
    url: https://tresorberlin.com
publishedAt: 2027-01-10
